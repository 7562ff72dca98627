import { Text } from '@/components/ui';
import { formatPrice } from '@/utils/money';

interface PriceLabelProps {
  amount: number;
  currency: string;
  /** Follows the amount in secondary text, such as "/ day". */
  suffix: string;
  isCompact?: boolean;
}

export function PriceLabel({ amount, currency, suffix, isCompact }: PriceLabelProps) {
  return (
    <Text variant="small" color="textSecondary">
      <Text variant={isCompact ? 'smallStrong' : 'amount'}>{formatPrice(amount, currency)}</Text>{' '}
      {suffix}
    </Text>
  );
}
