import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_STATUSES } from '../../../domain/imports.js';
import { Button, ButtonRow } from '../../components/Button';
import { Panel, Stack } from '../../components/Layout';
import { FailureNotice, Notice } from '../../components/Notice';
import { Footer } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { ConfirmSheet } from '../../components/Sheet';
import { Pending } from '../../components/States';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/theme';
import { Toggle } from '../../components/Toggle';
import { useAction } from '../../components/useAction';
import { cardsInWords, countInWords } from '../../components/wording/cards';
import { isUnderWay, progressInWords } from '../../components/wording/imports';
import { useSend } from '../../redux/hooks';
import { confirmImport, stopImport, useImport } from '../../redux/imports';
import { Rows, STATUSES } from './Rows';

/** @import { ImportQuestion, ImportRow, ImportSummary } from '../../../domain/types.js' */
/** @typedef {(answer: Record<string, string>) => Promise<import('../../components/useAction').Result<unknown>>} Answer */

/** @param {{question: ImportQuestion, onAnswer?: Answer}} props */
function Question({ question: { about, text, choices }, onAnswer }) {
  const { run, busy, failure } = useAction(
    async (/** @type {string} */ value) => onAnswer?.({ [about]: value }) ?? null,
  );
  if (!onAnswer)
    return <Notice tone="warn" title={text} text="Start again with the same file to answer." />;
  return (
    <Panel role="group" aria-label="Question">
      <Text variant="strong">{text}</Text>
      <ButtonRow
        buttons={choices.map(({ value, label }) => ({
          label,
          disabled: busy,
          onPress: () => run(value),
        }))}
      />
      <FailureNotice failure={failure} />
    </Panel>
  );
}

/** @param {{summary: ImportSummary}} props */
function Progress({ summary }) {
  const { ready, waiting, added } = summary.counts;
  const total = ready + waiting;
  const rest =
    summary.state === 'adding'
      ? 'It goes on if you leave this screen or close the app.'
      : waiting > 0 &&
        'Graders allow only so many lookups a day. Each card is added as its answer comes, and you are told when all are in.';
  return (
    <Stack gap="sm">
      <Text variant="heading" role="status" aria-live="polite">
        {progressInWords(summary)}
      </Text>
      <View
        role="progressbar"
        aria-label="Cards added"
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={added}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${total ? (100 * added) / total : 0}%` }]} />
      </View>
      {rest ? (
        <Text variant="small" tone="muted">
          {rest}
        </Text>
      ) : null}
    </Stack>
  );
}

/**
 * What was understood of a file, and then what became of it.
 * @param {{importId: string, onAnswer?: Answer, onStartAgain: () => void, onFinish: () => void}} props
 */
export function Review({ importId, onAnswer, onStartAgain, onFinish }) {
  const send = useSend();
  const { known, read } = useImport(importId);
  const [wanted, setWanted] = useState(/** @type {ImportRow['status'] | null} */ (null));
  const [tradeOpen, setTradeOpen] = useState(false);
  const [isStopping, setStopping] = useState(false);
  const confirm = useAction(() => send(confirmImport(importId, tradeOpen)));
  if (!known) return <Pending read={read} />;

  const { state, counts, question, valueColumns = [] } = known;
  const isPreview = state === 'preview';
  const total = counts.ready + counts.waiting;
  const statuses = ROW_STATUSES.filter((each) => counts[each] > 0);
  const status = statuses.find((each) => each === wanted) ?? statuses[0] ?? 'ready';
  const segments = statuses.map((value) => ({
    value,
    label: `${value === 'ready' && state === 'done' ? 'Added' : STATUSES[value].label} ${countInWords(counts[value])}`,
  }));
  const remarks = [
    counts.fault > 0 &&
      !question &&
      'Rows at fault are left out. Mend them and import the file again: nothing is added twice.',
    counts.valued > 0 &&
      valueColumns.length > 0 &&
      `Values come from the column “${valueColumns.join('”, or else “')}”.`,
  ].filter(Boolean);

  const header = (
    <Stack style={styles.header}>
      {isPreview ? (
        <Text variant="heading" role="status">
          {total > 0
            ? `${cardsInWords(total)} to add`
            : question
              ? 'One question first'
              : 'Nothing new to add'}
        </Text>
      ) : (
        <Progress summary={known} />
      )}
      {isPreview && question && <Question question={question} onAnswer={onAnswer} />}
      {isPreview && remarks.length > 0 && (
        <Text variant="small" tone="muted">
          {remarks.join(' ')}
        </Text>
      )}
      {segments.length > 1 && (
        <Segments label="Rows" segments={segments} value={status} onChange={setWanted} />
      )}
    </Stack>
  );

  return (
    <Stack gap="none" fill>
      <Rows summary={known} status={status} header={header} />
      <Footer>
        {isPreview && counts.valued > 0 && (
          <Toggle
            label="Open those with a value"
            hint={`${cardsInWords(counts.valued)} would show in the feed.`}
            value={tradeOpen}
            onChange={setTradeOpen}
          />
        )}
        {(isPreview || confirm.failure?.code === 'duplicate') && (
          <FailureNotice failure={confirm.failure} />
        )}
        {isPreview ? (
          <ButtonRow
            buttons={[
              { label: 'Start again', onPress: onStartAgain },
              total > 0 && {
                kind: 'primary',
                label: `Add ${cardsInWords(total)}`,
                busy: confirm.busy,
                onPress: confirm.run,
              },
            ]}
          />
        ) : (
          <>
            {isUnderWay(known) && <Button label="Stop" onPress={() => setStopping(true)} />}
            <Button kind="primary" label="See my cards" onPress={onFinish} />
          </>
        )}
      </Footer>
      {isStopping && (
        <ConfirmSheet
          danger
          title="Stop this import?"
          text="The cards that it has added stay. The other rows are dropped, and you can import them again."
          confirmLabel="Stop it"
          onConfirm={async () => {
            const outcome = await send(stopImport(importId));
            if (outcome && (!outcome.failure || outcome.failure.code === 'not_found')) onFinish();
            return outcome;
          }}
          onClose={() => setStopping(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.sm },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  bar: { height: '100%', backgroundColor: colors.good },
});
