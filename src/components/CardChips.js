import { StyleSheet, View } from 'react-native';
import { Row } from './Layout';
import { parallelOf } from './slabLook';
import { Text } from './Text';
import { colors, radius, space } from './theme';
import { countInWords, sportName } from './wording/cards';

/** @typedef {Pick<import('../../domain/types.js').CertDetails, 'variety'> & Partial<import('../../domain/types.js').Traits>} Card */

/** @param {{label: string, swatch?: string, isQuiet?: boolean}} props */
function Chip({ label, swatch, isQuiet }) {
  return (
    <View style={[styles.chip, !isQuiet && styles.loud]}>
      {swatch ? <View style={[styles.swatch, { backgroundColor: swatch }]} /> : null}
      <Text variant="caption" tone={isQuiet ? 'muted' : 'text'} capitals={!isQuiet} digits>
        {label}
      </Text>
    </View>
  );
}

/**
 * What tells a card from its look-alikes. Chips wrap, and are never cut. `brief` leaves out the
 * sport and the population.
 * @param {{card: Card, brief?: boolean}} props
 */
export function CardChips({ card, brief }) {
  const { variety, serial, rookie, autograph, autographGrade } = card;
  const { sport, population } = brief ? {} : card;
  if (![variety, serial, rookie, autograph, sport, population].some(Boolean)) return null;
  return (
    <Row wrap gap="xs">
      {variety ? <Chip label={variety} swatch={parallelOf(card)?.color} /> : null}
      {serial ? <Chip label={serial} /> : null}
      {rookie && <Chip label="RC" />}
      {autograph && <Chip label={`Auto ${autographGrade ?? ''}`.trim()} />}
      {sport && <Chip isQuiet label={sportName(sport)} />}
      {population ? <Chip isQuiet label={`Pop ${countInWords(population)}`} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.line,
  },
  loud: { backgroundColor: colors.line },
  swatch: {
    width: 9,
    height: 9,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
