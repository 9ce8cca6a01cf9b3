import { Button } from './Button';
import { FailureNotice } from './Notice';
import { useAction } from './useAction';

/**
 * Loads the page of a history that comes before those shown.
 * @param {{label: string, onLoad: () => Promise<import('./useAction').Result<unknown>>}} props
 */
export function Earlier({ label, onLoad }) {
  const { run, busy, failure } = useAction(onLoad);
  return (
    <>
      <FailureNotice failure={failure} />
      <Button label={label} busy={busy} onPress={run} />
    </>
  );
}
