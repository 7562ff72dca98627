import { Card, Divider, FactRow, Text } from '@/components/ui';
import { listingDetailStrings as strings } from '@/constants/strings/listingDetail';
import type { ListingDetail } from '@/services/api/generated';
import { formatTimeOfDay } from '@/utils/calendarDates';
import { formatAdvanceNotice } from '@/utils/listingFacts';
import { formatPrice } from '@/utils/money';
import { pluralize } from '@/utils/text';

export function TermsCard({ listing }: { listing: ListingDetail }) {
  const { depositAmount, minimumDays, advanceNoticeHours, rules } = listing;
  return (
    <Card title={strings.termsTitle}>
      {listing.needsSkipper === false && (
        <FactRow icon="card-account-details-outline" text={strings.boatLicence} />
      )}
      {listing.instantBook && <FactRow icon="lightning-bolt-outline" text={strings.instantBook} />}
      <FactRow
        icon="clock-outline"
        text={strings.handover(formatTimeOfDay(listing.handoverTime))}
      />
      {minimumDays > 1 && (
        <FactRow
          icon="calendar-range-outline"
          text={strings.minimumTrip(pluralize(minimumDays, 'day'))}
        />
      )}
      {advanceNoticeHours > 0 && (
        <FactRow
          icon="calendar-clock-outline"
          text={strings.advanceNotice(formatAdvanceNotice(advanceNoticeHours))}
        />
      )}
      <FactRow
        icon="shield-check-outline"
        text={
          depositAmount > 0
            ? strings.deposit(formatPrice(depositAmount, listing.currency))
            : strings.noDeposit
        }
      />
      {rules !== '' && (
        <>
          <Divider />
          <Text role="heading" variant="cardTitle">
            {strings.rulesTitle}
          </Text>
          <Text color="textBody">{rules}</Text>
        </>
      )}
    </Card>
  );
}
