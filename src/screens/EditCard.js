import { CardSummary } from '../components/CardSummary';
import { Panel } from '../components/Layout';
import { ListingFields, parseListing } from '../components/ListingFields';
import { Notice } from '../components/Notice';
import { Screen, Submit } from '../components/Screen';
import { useRuledForm } from '../components/useRuledForm';
import { amountText } from '../components/wording/cards';
import { editCard } from '../redux/cards';
import { useSend } from '../redux/hooks';

/** @param {import('../Navigation').ScreenProps<'EditCard'>} props */
export function EditCard({ navigation, route }) {
  const { card } = route.params;
  const send = useSend();
  const form = useRuledForm({
    defaultValues: {
      declaredValueCents: amountText(card.declaredValueCents),
      tradeOpen: card.tradeOpen,
    },
    parse: parseListing,
    send: (listing) => send(editCard(card.id, listing)),
    onSaved: () => navigation.goBack(),
  });
  return (
    <Screen footer={<Submit form={form} label="Save" />}>
      <Panel>
        <CardSummary card={card} />
      </Panel>
      <ListingFields control={form.control} />
      {card.declaredValueCents ? (
        <Notice text="Changing the value withdraws any open offer that holds this card." />
      ) : null}
    </Screen>
  );
}
