import { SECOND } from '../../../domain/time.js';
import { PagedList } from '../../components/PagedList';
import { TicketRow } from '../../components/TicketRow';
import { useAccount, useList } from '../../redux/hooks';
import { ticketList } from '../../redux/tickets';

/** @param {import('./Home').TabProps} props */
export function Inbox({ navigation }) {
  const { role } = useAccount();
  const list = useList(ticketList(), 10 * SECOND);
  const text =
    role === 'operator'
      ? 'Tickets about a trade or a cert appear here.'
      : 'New tickets appear here, with the longest wait first.';
  return (
    <PagedList
      list={list}
      empty={{ icon: 'chatbubbles-outline', title: 'No tickets', text }}
      renderItem={(ticket) => (
        <TicketRow
          withName
          ticket={ticket}
          onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
        />
      )}
    />
  );
}
