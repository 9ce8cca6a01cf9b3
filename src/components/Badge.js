import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radius, space, tint } from './theme';

/** @import { IconName } from './Icon' */
/** @import { Tone } from './theme' */

/** @typedef {{label: string, icon: IconName, tone: Tone}} Status */

/** @param {Status} props */
export function Badge({ label, icon, tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: tint(tone) }]}>
      <Icon name={icon} tone={tone} size={13} />
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/**
 * A count on the corner of an icon or beside a word. Its parent's label says what is counted.
 * @param {{count?: number, corner?: boolean}} props
 */
export function Count({ count, corner }) {
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.count, corner && styles.corner]}>
      <Text variant="caption" tone="onAccent" digits center maxFontSizeMultiplier={1.3}>
        {/* The spaces pad it, and part it from the word before for voice control. */}
        {`\u00a0${count > 99 ? '99+' : count}\u00a0`}
      </Text>
    </View>
  );
}

/** @param {{icon: IconName, tone: Tone, size?: number}} props */
export function Medallion({ icon, tone, size = 40 }) {
  return (
    <View style={[styles.medallion, { width: size, height: size, backgroundColor: tint(tone) }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 16,
    paddingHorizontal: 1,
    borderRadius: radius.round,
    backgroundColor: colors.warn,
  },
  corner: { position: 'absolute', top: space.xs, left: '55%' },
  medallion: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
