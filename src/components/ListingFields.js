import { checkListing } from '../../domain/cards.js';
import { parseFields } from '../../domain/fields.js';
import { parseAmount } from '../../domain/money.js';
import { Stack } from './Layout';
import { TextField } from './TextField';
import { ToggleField } from './Toggle';

/** @import { Control, Path } from 'react-hook-form' */

/** @typedef {{declaredValueCents: string, tradeOpen: boolean}} ListingValues */

/** @param {ListingValues} values */
export function parseListing({ declaredValueCents, tradeOpen }) {
  const listing = {
    ...parseFields({ declaredValueCents: () => parseAmount(declaredValueCents) }),
    tradeOpen,
  };
  checkListing(listing);
  return listing;
}

/**
 * The two things about a card that its owner decides.
 * @template {ListingValues} Values
 * @param {{control: Control<Values>}} props
 */
export function ListingFields({ control }) {
  return (
    <Stack gap="lg">
      <TextField
        control={control}
        name={/** @type {Path<Values>} */ ('declaredValueCents')}
        label="Declared value"
        prefix="$"
        inputMode="decimal"
        hint="It sets the card's insurance and your fee, and other traders see it. A card needs one before it can be traded."
      />
      <ToggleField
        control={control}
        name={/** @type {Path<Values>} */ ('tradeOpen')}
        label="Open to trade"
        hint="Show it in the feed."
      />
    </Stack>
  );
}
