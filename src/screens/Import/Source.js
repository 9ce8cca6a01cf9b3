import { useWatch } from 'react-hook-form';
import { MAX_IMPORT_ROWS } from '../../../domain/imports.js';
import { Button } from '../../components/Button';
import { RowGroup, Section, Stack } from '../../components/Layout';
import { LinkRow } from '../../components/ListRow';
import { FailureNotice } from '../../components/Notice';
import { Screen, Submit } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField, verbatim } from '../../components/TextField';
import { useAction, withPicked } from '../../components/useAction';
import { useRuledForm } from '../../components/useRuledForm';
import { countInWords } from '../../components/wording/cards';
import { isUnderWay, progressInWords } from '../../components/wording/imports';
import { timeAgo } from '../../components/wording/time';
import { pickSheet } from '../../redux/device/files';
import { useRecentImports } from '../../redux/imports';

/** @param {{pasted: string, onPreview: (content: Blob | string) => Promise<import('../../components/useAction').Result<unknown>>, onOpen: (importId: string) => void}} props */
export function Source({ pasted, onPreview, onOpen }) {
  const recent = useRecentImports();
  const file = useAction(() => withPicked(pickSheet(), onPreview));
  const form = useRuledForm({
    defaultValues: { text: pasted },
    parse: ({ text }) => text,
    send: (text) => onPreview(text),
  });
  const hasText = Boolean(useWatch({ control: form.control, name: 'text' }).trim());

  const footer = (
    <>
      <FailureNotice failure={file.failure} />
      {hasText && <Submit form={form} label="Preview" />}
      <Button
        kind={hasText ? 'secondary' : 'primary'}
        icon="document-outline"
        label="Choose a file"
        busy={file.busy}
        onPress={file.run}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack gap="sm">
        <Text>
          Choose an export from PSA, Card Ladder or eBay, or any CSV or Excel sheet with a column of
          cert numbers.
        </Text>
        <Text variant="small" tone="muted">
          {`You see every card before it is added. Costs and notes are not kept. Up to ${countInWords(MAX_IMPORT_ROWS)} rows at a time.`}
        </Text>
      </Stack>
      <TextField
        {...verbatim}
        multiline
        control={form.control}
        name="text"
        label="Or paste certs"
        placeholder={'PSA 12345678\nBGS 0012345679'}
        hint="Numbers, links to a grader's page, or rows copied from a sheet."
      />
      {recent.length > 0 && (
        <Section title="Earlier imports">
          <RowGroup>
            {recent.map((each) => (
              <LinkRow
                key={each.id}
                icon={isUnderWay(each) ? 'time-outline' : 'checkmark-circle-outline'}
                label={progressInWords(each)}
                detail={[
                  timeAgo(each.createdAt),
                  each.counts.fault > 0 && `${countInWords(each.counts.fault)} at fault`,
                ]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => onOpen(each.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
