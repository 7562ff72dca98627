import { Card, Notice, Text } from '@/components/ui';
import type { StatusTone } from '@/constants/colors';
import type { BookingDetail, DepositState } from '@/services/api/generated';
import { formatMoney } from '@/utils/money';

import { PriceRows } from './PriceRows';
import { summarizeDeposit, summarizeMoney } from './tripMoney';

const DEPOSIT_TONES: Partial<Record<DepositState, StatusTone>> = {
  declined: 'neutral',
  released: 'success',
  captured: 'neutral',
};

export function TripMoneyCard({ booking }: { booking: BookingDetail }) {
  const { currency, depositState } = booking;
  const { title, breakdown, status } = summarizeMoney(booking);
  const deposit = summarizeDeposit(booking);
  return (
    <Card title={title}>
      {breakdown && <PriceRows currency={currency} {...breakdown} />}
      <Text variant="small" color="textSecondary">
        {status}
      </Text>
      {deposit && (
        <Notice
          tone={DEPOSIT_TONES[depositState]}
          icon={depositState === 'declined' ? 'shield-off-outline' : 'shield-check-outline'}
          message={deposit.label}
          value={formatMoney(deposit.amount, currency)}
        />
      )}
    </Card>
  );
}
