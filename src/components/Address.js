import { Stack } from './Layout';
import { Text } from './Text';

/** @import { Address as PostalAddress } from '../../domain/types.js' */

/** @param {PostalAddress} address */
export const addressLines = ({ line1, line2, city, region, postal }) =>
  [line1, line2, `${city}, ${region} ${postal}`].filter(Boolean).join('\n');

/** @param {{address: PostalAddress}} props */
export function Address({ address }) {
  return (
    <Stack gap="none">
      <Text variant="strong" selectable>
        {address.name}
      </Text>
      <Text tone="muted" selectable>
        {addressLines(address)}
      </Text>
    </Stack>
  );
}
