import { AmountRow, Column } from '@/components/ui';
import { priceStrings } from '@/constants/strings/checkout';
import type { Quote } from '@/services/api/generated';
import { formatMoney } from '@/utils/money';
import { pluralize } from '@/utils/text';

type Price = Pick<Quote, 'currency' | 'dailyPrice' | 'days' | 'subtotal' | 'serviceFee' | 'total'>;

export interface PriceLine {
  label: string;
  amount: number;
}

export function buildRateLine({ dailyPrice, days, subtotal, currency }: Price): PriceLine {
  const label = priceStrings.rate(formatMoney(dailyPrice, currency), pluralize(days, 'day'));
  return { label, amount: subtotal };
}

/** What the renter pays before any refund. */
export function buildChargeLines(price: Price): PriceLine[] {
  return [buildRateLine(price), { label: priceStrings.serviceFee, amount: price.serviceFee }];
}

interface PriceRowsProps {
  currency: string;
  /** Lines with an amount of 0 are left out. */
  lines: PriceLine[];
  total: PriceLine;
}

export function PriceRows({ currency, lines, total }: PriceRowsProps) {
  return (
    <Column gap="sm">
      {lines
        .filter(({ amount }) => amount !== 0)
        .map(({ label, amount }) => (
          <AmountRow key={label} label={label} value={formatMoney(amount, currency)} />
        ))}
      <AmountRow isTotal label={total.label} value={formatMoney(total.amount, currency)} />
    </Column>
  );
}
