import { useNavigation } from '@react-navigation/native';

import { Button, Card, FactRow } from '@/components/ui';
import { deletionStrings as strings } from '@/constants/strings/privacy';
import type { DeletionStatus } from '@/services/api/generated';
import { formatMoney } from '@/utils/money';
import { pluralize } from '@/utils/text';

import { AffectedTripsCard } from './AffectedTripsCard';
import { PrivacyIntroduction } from './PrivacyIntroduction';

export function DeletionPreview({ status }: { status: DeletionStatus }) {
  const navigation = useNavigation();
  const { activeListingCount, openRequestCount, owedAmounts, blockers } = status;
  return (
    <>
      <PrivacyIntroduction
        icon="trash-can-outline"
        heading={strings.heading}
        text={strings.introduction}
      />
      <Card title={strings.effectsTitle}>
        <FactRow icon="calendar-remove-outline" text={strings.noNewBookings} />
        {activeListingCount > 0 && (
          <FactRow
            icon="pause-circle-outline"
            text={strings.listings(pluralize(activeListingCount, 'listing'))}
          />
        )}
        {openRequestCount > 0 && (
          <FactRow
            icon="clock-remove-outline"
            text={strings.requests(pluralize(openRequestCount, 'open request'))}
          />
        )}
        {owedAmounts.map(({ amount, currency }) => (
          <FactRow
            key={currency}
            icon="wallet-outline"
            text={strings.payout(formatMoney(amount, currency))}
          />
        ))}
        {blockers.includes('missing_payout_account') && (
          <FactRow icon="bank-outline" text={strings.blockers.missing_payout_account} />
        )}
      </Card>
      <AffectedTripsCard title={strings.cancelledTitle} trips={status.cancelledTrips} />
      <AffectedTripsCard title={strings.remainingTitle} trips={status.remainingTrips} />
      <Card title={strings.closureTitle}>
        <FactRow icon="eraser" text={strings.erased} />
        <FactRow icon="scale-balance" text={strings.kept} />
      </Card>
      <Button
        variant="text"
        icon="download-outline"
        label={strings.download}
        onPress={() => navigation.navigate('DownloadData')}
      />
    </>
  );
}
