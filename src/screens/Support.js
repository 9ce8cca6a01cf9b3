import { Button } from '../components/Button';
import { PagedList } from '../components/PagedList';
import { Footer } from '../components/Screen';
import { TicketRow } from '../components/TicketRow';
import { useList } from '../redux/hooks';
import { ticketList } from '../redux/tickets';

/** @param {import('../Navigation').ScreenProps<'Support'>} props */
export function Support({ navigation }) {
  const list = useList(ticketList());
  return (
    <>
      <PagedList
        list={list}
        empty={{
          icon: 'help-buoy-outline',
          title: 'No tickets',
          text: 'Ask about a trade, a package, a payment or your account.',
        }}
        renderItem={(ticket) => (
          <TicketRow
            ticket={ticket}
            onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
          />
        )}
      />
      <Footer>
        <Button
          kind="primary"
          label="New ticket"
          onPress={() => navigation.navigate('NewTicket', {})}
        />
      </Footer>
    </>
  );
}
