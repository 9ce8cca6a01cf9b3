import { Badge } from './Badge';
import { Row, Stack } from './Layout';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { TICKET_STATUSES, ticketTitle } from './wording/tickets';
import { timeAgo } from './wording/time';

/** @import { TicketSummary } from '../../domain/types.js' */

/** @param {{ticket: TicketSummary, withName?: boolean, onPress: () => void}} props */
export function TicketRow({ ticket, withName, onPress }) {
  const age = timeAgo(ticket.updatedAt);
  return (
    <ListRow onPress={onPress}>
      <Stack gap="xs" fill>
        <Row spread gap="xs">
          <Text variant="strong">{ticketTitle(ticket)}</Text>
          <Badge {...TICKET_STATUSES[ticket.status]} />
        </Row>
        <Text variant="small" numberOfLines={2}>
          {ticket.preview}
        </Text>
        <Text variant="small" tone="muted">
          {withName ? `${ticket.userName} · ${age}` : age}
        </Text>
      </Stack>
    </ListRow>
  );
}
