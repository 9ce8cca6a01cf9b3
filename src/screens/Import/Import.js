import { useState } from 'react';
import { useSend } from '../../redux/hooks';
import { previewImport } from '../../redux/imports';
import { Review } from './Review';
import { Source } from './Source';

/** @typedef {{content: Blob | string, answers: Record<string, string>, importId: string}} Sent */

/** @param {import('../../Navigation').ScreenProps<'Import'>} props */
export function Import({ navigation, route }) {
  const send = useSend();
  const importId = route.params?.importId;
  // The server keeps no file, so an answer to its question is sent with the file again.
  const [sent, setSent] = useState(/** @type {Sent | null} */ (null));
  const show = (/** @type {string | undefined} */ id) => navigation.setParams({ importId: id });

  /** @type {(content: Sent['content'], answers?: Sent['answers']) => ReturnType<typeof send<import('../../../domain/types.js').Import>>} */
  const preview = async (content, answers = {}) => {
    const outcome = await send(previewImport(content, answers));
    if (outcome && !outcome.failure) {
      setSent({ content, answers, importId: outcome.reply.id });
      show(outcome.reply.id);
    }
    return outcome;
  };

  if (!importId) {
    return (
      <Source
        pasted={typeof sent?.content === 'string' ? sent.content : ''}
        onPreview={preview}
        onOpen={show}
      />
    );
  }
  return (
    <Review
      key={importId}
      importId={importId}
      onAnswer={
        sent?.importId === importId
          ? (answer) => preview(sent.content, { ...sent.answers, ...answer })
          : undefined
      }
      onStartAgain={() => show(undefined)}
      onFinish={() => navigation.popTo('Home', { tab: 'cards' })}
    />
  );
}
