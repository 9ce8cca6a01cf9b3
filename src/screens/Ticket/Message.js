import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colors, radius, space, tint } from '../../components/theme';
import { dateAndTime } from '../../components/wording/time';

/** @import { TicketMessage } from '../../../domain/types.js' */

/** @param {{message: TicketMessage, author: string, isOwn: boolean}} props */
export function Message({ message, author, isOwn }) {
  return (
    <Stack gap="xs" style={[styles.bubble, isOwn && styles.own]}>
      <Text variant="caption" tone="muted">{`${author} · ${dateAndTime(message.createdAt)}`}</Text>
      <Text selectable>{message.body}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    padding: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  own: { alignSelf: 'flex-end', backgroundColor: tint('info') },
});
