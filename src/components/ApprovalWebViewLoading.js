import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from './theme';

/** Covers the approval page while it is on its way in or out. */
export function ApprovalWebViewLoading() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <ActivityIndicator size="large" color={colors.accent} aria-label="Waiting for PayPal" />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.canvas },
});
