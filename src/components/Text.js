import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, type } from './theme';

/** @import { TextProps } from 'react-native' */
/** @import { Tone } from './theme' */

/**
 * `digits` gives equal-width figures, for money and certs. `fill` takes the rest of a row.
 * @param {TextProps & {variant?: keyof typeof type, tone?: Tone, digits?: boolean, capitals?: boolean, fill?: boolean, center?: boolean}} props
 */
export function Text({
  variant = 'body',
  tone = 'text',
  digits,
  capitals,
  fill,
  center,
  style,
  ...rest
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        variants[variant],
        { color: colors[tone] },
        styles.base,
        digits && styles.digits,
        capitals && styles.capitals,
        fill && styles.fill,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(type);

const styles = StyleSheet.create({
  base: { flexShrink: 1, maxWidth: '100%' },
  digits: { fontVariant: ['tabular-nums'] },
  capitals: { textTransform: 'uppercase' },
  fill: { flex: 1 },
  center: { textAlign: 'center' },
});
