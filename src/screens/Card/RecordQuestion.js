import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../components/Button';
import { CardSummary } from '../../components/CardSummary';
import { Panel, Stack } from '../../components/Layout';
import { FailureNotice, Notice } from '../../components/Notice';
import { useAction } from '../../components/useAction';
import { adoptRecord, readRecord } from '../../redux/cards';
import { useSend } from '../../redux/hooks';

/** @import { Card, CertPreview } from '../../../domain/types.js' */

/**
 * Asks an owner about a card that its grader's record does not bear out.
 * @param {{card: Card, onAskSupport: () => void}} props
 */
export function RecordQuestion({ card: { id, grader, lookupProblem }, onAskSupport }) {
  const send = useSend();
  const [record, setRecord] = useState(/** @type {CertPreview | null} */ (null));
  const look = useAction(() => send(readRecord(id)), setRecord);
  const adopt = useAction(() => send(adoptRecord(id)));
  const isDifferent = lookupProblem === 'different';
  const lookAtOnce = useEffectEvent(look.run);
  useEffect(() => void (isDifferent && lookAtOnce()), [isDifferent]);

  return (
    <Stack>
      <Notice
        tone="warn"
        title={
          isDifferent || record ? 'Is this your card?' : `${grader} has no record of this cert`
        }
        text={
          isDifferent || record
            ? `This is ${grader}'s record of the cert. If it is not your slab, the number is wrong: remove this card and add it again. It is closed to trade until then.`
            : 'Check the number against the label. If it is wrong, remove this card and add it again. It is closed to trade until then.'
        }
        action={{ label: 'Ask Support', onPress: onAskSupport }}
      />
      {record ? (
        <Panel role="group" aria-label={`${grader}'s record`}>
          <CardSummary whole card={record} />
          <FailureNotice failure={adopt.failure} />
          <Button
            kind="primary"
            label="Yes, use this record"
            busy={adopt.busy}
            onPress={adopt.run}
          />
        </Panel>
      ) : (
        <>
          <FailureNotice failure={look.failure} />
          <Button label={`Ask ${grader} again`} busy={look.busy} onPress={look.run} />
        </>
      )}
    </Stack>
  );
}
