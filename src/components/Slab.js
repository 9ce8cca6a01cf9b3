import { memo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { imageField, thumbnailOf } from '../../domain/photos.js';
import { ART_HEIGHT, ART_WIDTH, SlabArt } from './SlabArt';
import { slabColors } from './theme';

/** Up to this width a thumbnail is sharp on any screen. */
const THUMBNAIL_UP_TO = 130;

/** @param {number} width */
export const slabHeight = (width) => (width * ART_HEIGHT) / ART_WIDTH;

/**
 * A card in its case: its photo if there is one that loads, and otherwise a drawing. It is
 * decoration, so the same facts must stand beside it as text.
 */
export const Slab = memo(
  /** @param {{card: import('./SlabArt').SlabCard, width: number, side?: 'front' | 'back'}} props */
  function Slab({ card, width, side = 'front' }) {
    const photo = card[imageField(side)];
    const [brokenPhoto, setBrokenPhoto] = useState('');
    return (
      <View aria-hidden style={[styles.frame, { width, height: slabHeight(width) }]}>
        {photo && photo !== brokenPhoto ? (
          <Image
            source={{ uri: width <= THUMBNAIL_UP_TO ? thumbnailOf(photo) : photo }}
            resizeMode="contain"
            onError={() => setBrokenPhoto(photo)}
            style={styles.photo}
          />
        ) : (
          <SlabArt card={card} width={width} side={side} />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { width: '100%', height: '100%', borderRadius: 4, backgroundColor: slabColors.well },
});
