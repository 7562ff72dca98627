import { Badge, Column, IconCircle, Row, Text, type BadgeTone } from '@/components/ui';
import { earningsStrings as strings } from '@/constants/strings/earnings';
import type { PayoutState, PayoutSummary } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/instants';
import { formatMoney } from '@/utils/money';
import { joinFacts } from '@/utils/text';

const STATE_TONES: Record<PayoutState, BadgeTone> = {
  pending: 'waiting',
  paid: 'success',
  failed: 'error',
};

export function PayoutRow({ payout }: { payout: PayoutSummary }) {
  const { amount, currency, state, accountLastDigits, createdAt } = payout;
  return (
    <Row accessible gap="md">
      <IconCircle icon="bank-outline" />
      <Column fill gap="none">
        <Row wrap justify="between" gap="xs">
          <Text variant="bodyStrong">{formatMoney(amount, currency)}</Text>
          <Badge label={strings.payoutStates[state]} tone={STATE_TONES[state]} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {joinFacts(
            formatInstantDate(createdAt),
            accountLastDigits && strings.accountEnding(accountLastDigits),
          )}
        </Text>
        {state === 'failed' && (
          <Text variant="caption" color="textSecondary">
            {strings.payoutReturned}
          </Text>
        )}
      </Column>
    </Row>
  );
}
