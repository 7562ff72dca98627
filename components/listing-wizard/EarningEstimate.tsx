import { skipToken } from '@reduxjs/toolkit/query';

import { Notice } from '@/components/ui';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useGetEarningEstimateQuery } from '@/services/api/listings';
import { formatMoney, parseAmount } from '@/utils/money';

export function EarningEstimate({ priceText, currency }: { priceText: string; currency: string }) {
  const dailyPrice = useDebouncedValue(parseAmount(priceText, currency));
  // `data` keeps the last estimate during the next request, so that the layout does not jump.
  const { data, isError } = useGetEarningEstimateQuery(dailyPrice ? { dailyPrice } : skipToken);
  if (!dailyPrice || !data || isError) return null;

  return (
    <Notice
      icon="wallet-outline"
      title={strings.earning}
      message={strings.ownerFee(data.ownerFeePercent, formatMoney(data.ownerFee, currency))}
      value={formatMoney(data.earning, currency)}
    />
  );
}
