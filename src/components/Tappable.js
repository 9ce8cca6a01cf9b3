import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from './theme';

/** @import { PressableProps, ViewProps } from 'react-native' */

/**
 * The base of everything that can be tapped: large enough for a thumb, and dimmed while pressed.
 * @param {Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>} props
 */
export function Tappable({ style, ...rest }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});
