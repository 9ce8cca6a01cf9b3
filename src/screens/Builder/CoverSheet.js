import { ConfirmSheet } from '../../components/Sheet';
import { coverInWords } from '../../components/wording/money';

/**
 * Asks a payer to confirm how little their parcel would be insured for.
 * @param {{deal: import('../../../domain/trade/types.js').Deal, payerId: string, onConfirm: () => void, onClose: () => void}} props
 */
export function CoverSheet({ deal, payerId, ...sheet }) {
  const { cover, title, text } = coverInWords(deal, payerId);
  return (
    <ConfirmSheet
      title={title}
      text={text}
      confirmLabel={`Send with ${cover} of cover`}
      {...sheet}
    />
  );
}
