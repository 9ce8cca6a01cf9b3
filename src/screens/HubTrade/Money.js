import { formatMoney } from '../../../domain/money.js';
import { viewpoint } from '../../../domain/trade/viewpoint.js';
import { Badge } from '../../components/Badge';
import { ButtonRow } from '../../components/Button';
import { Fact, Panel, Section } from '../../components/Layout';
import { Text } from '../../components/Text';

/** @import { Transfer } from '../../../domain/types.js' */
/** @import { Status } from '../../components/Badge' */

/** @type {Record<Transfer['kind'], string>} */
const KINDS = { capture: 'Payment from', refund: 'Refund to', payout: 'Payout to' };

/** @type {Record<Transfer['state'], Status>} */
const STATES = {
  open: { label: 'No result yet', icon: 'time', tone: 'info' },
  pending: { label: 'Pending', icon: 'time', tone: 'info' },
  unclaimed: { label: 'Unclaimed', icon: 'mail-unread', tone: 'warn' },
  succeeded: { label: 'Done', icon: 'checkmark-circle', tone: 'good' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'bad' },
  settled_outside: { label: 'Settled outside the app', icon: 'checkmark-circle', tone: 'good' },
};

const REMEDIES = { retry: 'Retry', settled_outside: 'Settled outside' };

/** @param {import('./Package').HubProps & {title: string, transfers: Transfer[]}} props */
export function Money({ title, trade, transfers, nextId, onStep }) {
  if (transfers.length === 0) return null;
  return (
    <Section title={title}>
      {transfers.map((transfer) => {
        const label = `${KINDS[transfer.kind]} ${viewpoint(trade, transfer.partyId).own.displayName}`;
        const remark = [transfer.problem, transfer.note].filter(Boolean).join('\n');
        return (
          <Panel key={transfer.id} gap="sm" role="group" aria-label={label}>
            <Fact strong label={label} value={formatMoney(transfer.amountCents)} />
            <Badge {...STATES[transfer.state]} />
            {remark ? (
              <Text variant="small" tone="muted">
                {remark}
              </Text>
            ) : null}
            <Fact label="PayPal reference" value={transfer.providerId} />
            <ButtonRow
              buttons={transfer.remedies.map((action) => ({
                kind: transfer.id === nextId && action === 'retry' ? 'primary' : 'secondary',
                label: REMEDIES[action],
                onPress: () => onStep({ action, transfer }),
              }))}
            />
          </Panel>
        );
      })}
    </Section>
  );
}
