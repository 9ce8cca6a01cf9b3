import { ErrorBoundary } from 'react-error-boundary';
import { Empty } from './States';

/** @param {import('react-error-boundary').FallbackProps} props */
const Apology = ({ resetErrorBoundary }) => (
  <Empty
    icon="alert-circle-outline"
    title="This couldn't be shown"
    text="Your cards and money are not affected. If it happens again, update the app or ask Support."
    action={{ label: 'Try again', onPress: resetErrorBoundary }}
  />
);

/**
 * Keeps a throw from taking down more than what is inside.
 * @param {{onError: (error: unknown) => void, children: import('react').ReactNode}} props
 */
export function Boundary(props) {
  return <ErrorBoundary FallbackComponent={Apology} {...props} />;
}
