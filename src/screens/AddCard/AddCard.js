import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { certInWords, GRADERS, parseCert, readCert } from '../../../domain/certs.js';
import { attempt } from '../../../domain/refusal.js';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardSummary } from '../../components/CardSummary';
import { LabelFields, labelValuesOf, parseLabel } from '../../components/LabelFields';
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
import { previewImport } from '../../redux/imports';
import { useConfig } from '../../redux/profile';
import { ScanSheet } from './ScanSheet';

/** @import { CertPreview } from '../../../domain/types.js' */
/** @import { Failure } from '../../redux/api' */
/** @import { Cert } from '../../../domain/certs.js' */

const BLANK = {
  grader: /** @type {Cert['grader']} */ (GRADERS[0]),
  certNumber: '',
  declaredValueCents: '',
  tradeOpen: false,
  manual: labelValuesOf(),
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
  const config = useConfig();
  const [isScanning, setScanning] = useState(false);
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
        parseLabel(values.manual, parseCert(values).grader)),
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
  const { control, formState, setValue } = form;
  const [grader, certNumber] = useWatch({ control, name: ['grader', 'certNumber'] });
  const { value: cert, refusal } = attempt(() => parseCert({ grader, certNumber }));
  const current = lookupFor(lookup, { grader, certNumber });
  const { reply: preview, failure, isManual } = current;

  const pasted = readCert(certNumber);
  useEffect(() => {
    // A pasted address or "BGS 123" names its grader, and the two fields must not disagree.
    if (!pasted.grader || !/^\d{6,}$/.test(pasted.certNumber)) return;
    setValue('grader', pasted.grader, { shouldDirty: true });
    setValue('certNumber', pasted.certNumber, { shouldDirty: true });
  }, [pasted.grader, pasted.certNumber, setValue]);

  /** @param {Cert[]} certs */
  async function takeScans(certs) {
    if (certs.length === 1) {
      setScanning(false);
      setValue('grader', certs[0].grader, { shouldDirty: true });
      setValue('certNumber', certs[0].certNumber, { shouldDirty: true });
      return lookUp(certs[0]).then(() => null);
    }
    const outcome = await send(previewImport(certs.map(certInWords).join('\n')));
    if (outcome && !outcome.failure)
      form.leave(() => navigation.replace('Import', { importId: outcome.reply.id }));
    return outcome;
  }

  // A number that is only short may still be being typed.
  const isUnfinished = /^\d{0,5}$/.test(pasted.certNumber);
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
        {!isReady && (
          <Button
            kind="link"
            icon="barcode-outline"
            label="Scan slabs"
            onPress={() => setScanning(true)}
          />
        )}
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
      {isManual && (
        <Stack gap="lg">
          <Notice
            tone="warn"
            icon="help-circle"
            title="unverified lookup"
            text={
              config?.lookupGraders.includes(grader) === false
                ? `${grader} offers no lookup. Copy the details from the label. The card will carry this mark wherever it is shown.`
                : `We can't reach ${grader}'s records right now. Copy the details from the label. The card will carry this mark until we have checked them.`
            }
          />
          <LabelFields control={control} grader={grader} />
        </Stack>
      )}
      {isReady && <ListingFields control={control} />}
      {config?.demo && !isReady && <Notice text={config.demo.certHint} />}
      {isScanning && (
        <ScanSheet control={control} onDone={takeScans} onClose={() => setScanning(false)} />
      )}
      <RepeatSheet form={form} title="Already added" confirmLabel="View the card" />
    </Screen>
  );
}
