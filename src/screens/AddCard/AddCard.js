import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { GRADERS, parseCert, parseManualCard } from '../../../domain/cards.js';
import { parseFields, withoutSeparators } from '../../../domain/fields.js';
import { attempt } from '../../../domain/refusal.js';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardSummary } from '../../components/CardSummary';
import { Panel, Stack } from '../../components/Layout';
import { ListingFields, parseListing } from '../../components/ListingFields';
import { FailureNotice, Notice } from '../../components/Notice';
import { Screen, Submit } from '../../components/Screen';
import { ChoiceField } from '../../components/Segments';
import { RepeatSheet } from '../../components/Sheet';
import { TextField, verbatim } from '../../components/TextField';
import { useRuledForm } from '../../components/useRuledForm';
import { addCard, isLookupUnavailable, lookUpCert } from '../../redux/cards';
import { useSend } from '../../redux/hooks';
import { useConfig } from '../../redux/profile';
import { BLANK_LABEL, ManualFields } from './ManualFields';

/** @import { CertPreview } from '../../../domain/types.js' */
/** @import { Failure } from '../../redux/api' */
/** @import { Cert } from '../../redux/cards' */

const BLANK = {
  grader: GRADERS[0],
  certNumber: '',
  declaredValueCents: '',
  tradeOpen: false,
  manual: BLANK_LABEL,
};

/** @typedef {typeof BLANK} CardValues */

/**
 * What is known about one cert. With neither reply nor failure, its lookup is still running.
 * @typedef {{cert: Cert, reply?: CertPreview, failure?: Failure, replacesTyped?: boolean}} Lookup
 */

/** @type {Partial<Record<Failure['code'], string>>} */
const CERT_FAULTS = {
  cert_taken: 'Already registered',
  cert_not_found: 'No card has that cert number. Check the number and the grader.',
};

/**
 * @param {Lookup | null} lookup
 * @param {Partial<CardValues>} typed
 * @returns {Partial<Lookup> & {isManual?: boolean}} Nothing, once another cert has been typed.
 */
function lookupFor(lookup, typed) {
  const cert = attempt(() => parseCert(typed)).value;
  if (!lookup || JSON.stringify(lookup.cert) !== JSON.stringify(cert)) return {};
  return { ...lookup, isManual: lookup.failure && isLookupUnavailable(lookup.failure) };
}

/** @param {import('../../Navigation').ScreenProps<'AddCard'>} props */
export function AddCard({ navigation }) {
  const send = useSend();
  const demo = useConfig()?.demo;
  const [lookup, setLookup] = useState(/** @type {Lookup | null} */ (null));

  /**
   * @param {Cert | undefined} cert
   * @param {boolean} [replacesTyped]
   */
  async function lookUp(cert, replacesTyped) {
    if (!cert) return;
    Keyboard.dismiss();
    setLookup({ cert });
    const outcome = await send(lookUpCert(cert));
    setLookup((latest) => (latest?.cert === cert ? { cert, replacesTyped, ...outcome } : latest));
  }

  const form = useRuledForm({
    defaultValues: BLANK,
    parse: (values) => ({
      ...parseCert(values),
      ...(lookupFor(lookup, values).isManual &&
        parseFields({ manual: () => parseManualCard(values.manual) })),
      ...parseListing(values),
    }),
    async send(card) {
      const outcome = await send(addCard(card));
      const { failure } = outcome ?? {};
      if (failure?.code === 'cert_found') return lookUp(parseCert(card), true).then(() => null);
      if (!failure || !(CERT_FAULTS[failure.code] || failure.code === 'lookup_unavailable'))
        return outcome;
      // The cert's standing has changed since it was looked up.
      setLookup({ cert: parseCert(card), failure });
      return null;
    },
    onSaved: ({ id }) => navigation.popTo('Home', { tab: 'cards', cardId: id }),
    onOpenExisting: (cardId) => navigation.replace('Card', { cardId }),
  });
  const { control, formState } = form;
  const [grader, certNumber] = useWatch({ control, name: ['grader', 'certNumber'] });
  const { value: cert, refusal } = attempt(() => parseCert({ grader, certNumber }));
  const current = lookupFor(lookup, { grader, certNumber });
  const { reply: preview, failure, isManual } = current;

  // A number that is only short may still be being typed.
  const isUnfinished = /^\d{0,5}$/.test(withoutSeparators(certNumber));
  const showsRefusal = certNumber && (!isUnfinished || formState.touchedFields.certNumber);
  const ownCardId = failure?.existingId;
  const certFault = ownCardId ? 'Already in your cards' : failure && CERT_FAULTS[failure.code];
  const isReady = Boolean(preview || isManual);

  const footer = isReady ? (
    <Submit form={form} label="Confirm" />
  ) : (
    <>
      {!certFault && <FailureNotice failure={failure} />}
      <Button
        kind="primary"
        label="Look up"
        disabled={!cert}
        busy={Boolean(current.cert && !failure)}
        onPress={() => lookUp(cert)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ChoiceField control={control} name="grader" label="Grader" choices={GRADERS} />
      <Stack gap="xs">
        <TextField
          {...verbatim}
          control={control}
          name="certNumber"
          label="Cert number"
          inputMode="numeric"
          hint={isReady ? undefined : "It is printed on the slab's label."}
          error={certFault ?? (showsRefusal ? refusal?.message : undefined)}
          onSubmitEditing={() => lookUp(cert)}
        />
        {ownCardId ? (
          <Button
            kind="link"
            label="View that card"
            onPress={() => navigation.navigate('Card', { cardId: ownCardId })}
          />
        ) : null}
        {failure?.code === 'cert_taken' && !ownCardId && (
          <Button
            kind="link"
            label="Is this your card? Ask Support"
            onPress={() => navigation.navigate('NewTicket', { ...cert })}
          />
        )}
      </Stack>
      {preview && current.replacesTyped && (
        <Notice
          tone="warn"
          title={`${grader} has answered`}
          text="This is its record of that cert, and it replaces what you typed. Confirm only if it is your card."
        />
      )}
      {preview && (
        <Panel role="group" aria-label="Preview" aria-live="polite">
          <CardSummary card={preview} slabWidth={80}>
            <Badge label="Cert found" icon="checkmark-circle" tone="good" />
          </CardSummary>
        </Panel>
      )}
      {isManual && <ManualFields control={control} grader={grader} />}
      {isReady && <ListingFields control={control} />}
      {demo && !isReady && <Notice text={demo.certHint} />}
      <RepeatSheet form={form} title="Already added" confirmLabel="View the card" />
    </Screen>
  );
}
