import { useState } from 'react';
import { imageField, photoIdIn, SIDES } from '../../../domain/photos.js';
import { Button, ButtonRow } from '../../components/Button';
import { FailureNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction, withPicked } from '../../components/useAction';
import { putPhoto, removePhoto } from '../../redux/cards';
import { pickPhoto } from '../../redux/device/files';
import { useSend } from '../../redux/hooks';

/** @import { Side } from '../../../domain/photos.js' */
/** @import { Card } from '../../../domain/types.js' */

/** @type {(card: Card, side: Side) => boolean} */
const hasPhoto = (card, side) => Boolean(photoIdIn(card[imageField(side)]));

/** @param {{card: Card, side: Side, onClose: () => void}} props */
function PhotoSheet({ card, side, onClose }) {
  const send = useSend();
  const [chosen, setChosen] = useState('');
  // A photo that did not go through is kept, so that it need not be taken again.
  const [unsent, setUnsent] = useState(/** @type {Blob | null} */ (null));
  const { run, busy, failure } = useAction(
    (/** @type {'camera' | 'library' | 'again' | 'remove'} */ way) => {
      setChosen(way);
      if (way === 'remove') return send(removePhoto(card.id, side));
      return withPicked(way === 'again' ? Promise.resolve(unsent) : pickPhoto(way), (photo) => {
        setUnsent(photo);
        return send(putPhoto(card.id, side, photo));
      });
    },
    onClose,
  );
  /** @param {Parameters<typeof run>[0]} way */
  const button = (way) => ({
    busy: busy && chosen === way,
    disabled: busy && chosen !== way,
    onPress: () => run(way),
  });
  const mayRetry =
    unsent &&
    (busy ? chosen === 'again' : failure?.code && !['invalid', 'too_large'].includes(failure.code));

  const footer = (
    <>
      <FailureNotice failure={failure} />
      {mayRetry ? <Button kind="primary" label="Send it again" {...button('again')} /> : null}
      <Button
        kind={mayRetry ? 'secondary' : 'primary'}
        icon="camera"
        label="Take a photo"
        {...button('camera')}
      />
      <Button icon="images-outline" label="Choose a photo" {...button('library')} />
      {hasPhoto(card, side) && (
        <Button kind="danger" label="Remove this photo" {...button('remove')} />
      )}
    </>
  );
  return (
    <Sheet title={`Photo of the ${side}`} onClose={() => busy || onClose()} footer={footer}>
      <Text tone="muted">
        Show the whole slab, with its label. Other traders see the photo, but never where it was
        taken.
      </Text>
    </Sheet>
  );
}

/** @param {{card: Card, onChoose: (side: Side) => void}} props */
export function PhotoButtons({ card, onChoose }) {
  const [side, setSide] = useState(/** @type {Side | null} */ (null));
  return (
    <>
      <ButtonRow
        buttons={SIDES.map((each) => ({
          icon: 'camera-outline',
          label: `${hasPhoto(card, each) ? 'Change' : 'Add'} ${each}`,
          spokenLabel: `${hasPhoto(card, each) ? 'Change' : 'Add'} ${each} photo`,
          onPress() {
            onChoose(each);
            setSide(each);
          },
        }))}
      />
      {side && <PhotoSheet card={card} side={side} onClose={() => setSide(null)} />}
    </>
  );
}
