import { useEffect } from 'react';
import { ApprovalWebViewLoading } from './ApprovalWebViewLoading';

/**
 * PayPal refuses to be framed, so the whole page goes there. It comes back to the trade's address.
 * @param {import('./ApprovalWebView').ApprovalProps} props
 */
export function ApprovalWebView({ approvalUrl, onCancel }) {
  useEffect(() => {
    window.location.assign(approvalUrl);
  }, [approvalUrl]);

  // The Back button can restore this page as it was left, still waiting.
  useEffect(() => {
    /** @param {PageTransitionEvent} event */
    const cancelIfRestored = (event) => event.persisted && onCancel();
    window.addEventListener('pageshow', cancelIfRestored);
    return () => window.removeEventListener('pageshow', cancelIfRestored);
  }, [onCancel]);

  return <ApprovalWebViewLoading />;
}
