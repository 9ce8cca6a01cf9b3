import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { Stack } from '../../components/Layout';
import { Segments } from '../../components/Segments';
import { Slab, slabHeight } from '../../components/Slab';
import { COLUMN_WIDTH, space } from '../../components/theme';

/** @import { CarouselRef } from 'react-native-reanimated-carousel' */
/** @import { CertPreview } from '../../../domain/types.js' */

/** @type {{value: 'front' | 'back', label: string}[]} */
const SIDES = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
];

/** @param {{card: CertPreview}} props */
export function SlabCarousel({ card }) {
  const window = useWindowDimensions();
  const carousel = useRef(/** @type {CarouselRef | null} */ (null));
  const [shown, setShown] = useState(0);
  const width = Math.min(window.width, COLUMN_WIDTH) - 2 * space.lg;
  const slabWidth = Math.round(Math.max(140, Math.min(220, window.height / 4)));

  /** @param {'front' | 'back'} side */
  function turnTo(side) {
    const index = SIDES.findIndex(({ value }) => value === side);
    setShown(index);
    carousel.current?.scrollTo({ index, animated: true });
  }

  return (
    <Stack gap="xs" style={styles.centred}>
      <Carousel
        // It does not follow a change of size, such as a rotation.
        key={`${width} ${slabWidth}`}
        defaultIndex={shown}
        ref={carousel}
        data={SIDES}
        loop={false}
        style={{ width, height: slabHeight(slabWidth) }}
        onSnapToItem={setShown}
        // An upward swipe belongs to the screen.
        onConfigurePanGesture={(gesture) => void gesture.activeOffsetX([-10, 10])}
        renderItem={({ item }) => (
          <View style={styles.centred}>
            <Slab card={card} width={slabWidth} side={item.value} />
          </View>
        )}
      />
      <View style={{ minWidth: slabWidth }}>
        <Segments label="Side" segments={SIDES} value={SIDES[shown].value} onChange={turnTo} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
