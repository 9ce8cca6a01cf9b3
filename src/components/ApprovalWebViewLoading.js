import { ActivityIndicator, StyleSheet, View } from 'react-native';

/** Covers the approval page while it is on its way in or out. */
export function ApprovalWebViewLoading() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <ActivityIndicator size="large" color="#E0B658" aria-label="Waiting for PayPal" />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#0E1116' },
});
