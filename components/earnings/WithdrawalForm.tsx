import type { ReactNode } from 'react';

import { SubmitFooter } from '@/components/form/SubmitFooter';
import {
  AmountRow,
  Card,
  Chip,
  Column,
  Divider,
  FormAmountField,
  FormBody,
  Notice,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { earningsStrings, withdrawStrings as strings } from '@/constants/strings/earnings';
import { useWithdrawal } from '@/hooks/earnings/useWithdrawal';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { EarningsBalance, EarningsOverview } from '@/services/api/generated';
import { formatAmountInput, formatMoney } from '@/utils/money';

import { BalanceCard } from './BalanceCard';
import { PayoutAccountPrompt } from './PayoutAccountPrompt';
import { PayoutRow } from './PayoutRow';

interface WithdrawalFormProps {
  header: ReactNode;
  earnings: EarningsOverview;
  balance: EarningsBalance;
}

/** Returns what explains why no amount can be withdrawn now, or null if one can. */
function renderRestriction(earnings: EarningsOverview, balance: EarningsBalance): ReactNode {
  const { pendingPayout, payoutAccount } = earnings;
  if (pendingPayout) {
    const amount = formatMoney(pendingPayout.amount, pendingPayout.currency);
    const message = strings.pendingMessage(amount);
    return (
      <>
        <Notice tone="waiting" title={strings.pendingTitle} message={message} />
        <Card>
          <PayoutRow payout={pendingPayout} />
        </Card>
      </>
    );
  }
  if (!payoutAccount) return <PayoutAccountPrompt />;
  if (balance.available < balance.minimumWithdrawal) {
    const message = strings.belowMinimum(formatMoney(balance.minimumWithdrawal, balance.currency));
    return <Notice tone="info" title={strings.lowBalanceTitle} message={message} />;
  }
  return null;
}

export function WithdrawalForm({ header, earnings, balance }: WithdrawalFormProps) {
  const { currency, available, minimumWithdrawal } = balance;
  const { control, validAmount, refusal, isSubmitting, fillAmount, submit } =
    useWithdrawal(balance);
  const restriction = renderRestriction(earnings, balance);
  const isDisabled = useIsOffline() || restriction !== null;
  const lastDigits = earnings.payoutAccount?.lastDigits;
  const halfAmount = Math.floor(available / 2);

  const footer = (
    <SubmitFooter
      label={validAmount ? strings.submit(formatMoney(validAmount, currency)) : strings.title}
      error={restriction ? undefined : refusal}
      isSubmitting={isSubmitting}
      disabled={isDisabled}
      onSubmit={submit}
    />
  );

  return (
    <Screen header={header} footer={footer} offlineMessage={earningsStrings.offline}>
      <FormBody>
        <BalanceCard balance={balance} />
        {restriction ?? (
          <>
            <Card>
              <Column gap="xs">
                <FormAmountField
                  control={control}
                  name="amount"
                  currency={currency}
                  label={strings.amount}
                  placeholder={formatAmountInput(0, currency)}
                  hint={strings.range(
                    formatMoney(minimumWithdrawal, currency),
                    formatMoney(available, currency),
                  )}
                />
                <Row wrap>
                  {halfAmount >= minimumWithdrawal && (
                    <Chip label={strings.half} onPress={() => fillAmount(halfAmount)} />
                  )}
                  <Chip label={strings.all} onPress={() => fillAmount(available)} />
                </Row>
              </Column>
              <Divider />
              {lastDigits ? (
                <AmountRow
                  label={strings.destination}
                  value={strings.destinationAccount(lastDigits)}
                />
              ) : null}
              <AmountRow label={strings.fee} value={strings.noFee} />
              <AmountRow
                isTotal
                label={strings.remaining}
                value={formatMoney(available - (validAmount ?? 0), currency)}
              />
            </Card>
            <Text variant="small" color="textSecondary" align="center">
              {strings.timing}
            </Text>
          </>
        )}
      </FormBody>
    </Screen>
  );
}
