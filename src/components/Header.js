import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { colors, space, TARGET } from './theme';

/** @import { ReactNode } from 'react' */

/**
 * A screen with no way back is a starting point, and gets the large title.
 * @param {{title: string, onBack?: () => void, children?: ReactNode}} props
 */
export function Header({ title, onBack, children }) {
  const { top } = useSafeAreaInsets();
  const padding = { paddingTop: top + space.sm, paddingLeft: onBack ? space.xs : space.lg };
  return (
    <Row gap="none" style={[styles.header, padding]}>
      {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
      <Text
        variant={onBack ? 'heading' : 'title'}
        role="heading"
        fill
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TARGET + space.md,
    paddingRight: space.xs,
    paddingBottom: space.xs,
    backgroundColor: colors.canvas,
  },
});
