import { MenuCard, MenuRow } from '@/components/ui';
import { earningsStrings } from '@/constants/strings/earnings';
import { usePayoutAccountLink } from '@/hooks/earnings/usePayoutAccountLink';
import type { PayoutAccountSummary } from '@/services/api/generated';

const strings = earningsStrings.account;

export function PayoutAccountMenu({ account }: { account: PayoutAccountSummary }) {
  const { openLink } = usePayoutAccountLink();
  return (
    <MenuCard>
      <MenuRow
        icon="bank-outline"
        label={strings.change}
        description={account.lastDigits ? strings.current(account.lastDigits) : undefined}
        onPress={openLink}
      />
    </MenuCard>
  );
}
