import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { colors } from './theme';

/** @import { Tone } from './theme' */
/** @typedef {import('@react-native-vector-icons/ionicons/static').IoniconsIconName} IconName */

/**
 * Decoration: the words beside it, or its button's label, carry the meaning.
 * @param {{name: IconName, tone?: Tone, size?: number}} props
 */
export function Icon({ name, tone = 'text', size = 20 }) {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
