import { Card, Divider, Icon, Row, Text, type IconName } from '@/components/ui';
import { listingDetailStrings as strings } from '@/constants/strings/listingDetail';
import type { ListingDetail } from '@/services/api/generated';
import { formatTimeOfDay } from '@/utils/calendarDates';
import { formatPrice } from '@/utils/money';
import { pluralize } from '@/utils/text';

const HOURS_PER_DAY = 24;

function formatNotice(hours: number): string {
  return hours % HOURS_PER_DAY === 0
    ? pluralize(hours / HOURS_PER_DAY, 'day')
    : pluralize(hours, 'hour');
}

function Term({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="md">
      <Icon name={icon} size={20} color="accentIcon" />
      <Text variant="small">{text}</Text>
    </Row>
  );
}

export function TermsCard({ listing }: { listing: ListingDetail }) {
  const { depositAmount, minimumDays, advanceNoticeHours, rules } = listing;
  return (
    <Card title={strings.termsTitle}>
      {listing.needsSkipper === false && (
        <Term icon="card-account-details-outline" text={strings.boatLicence} />
      )}
      {listing.instantBook && <Term icon="lightning-bolt-outline" text={strings.instantBook} />}
      <Term icon="clock-outline" text={strings.handover(formatTimeOfDay(listing.handoverTime))} />
      {minimumDays > 1 && (
        <Term
          icon="calendar-range-outline"
          text={strings.minimumTrip(pluralize(minimumDays, 'day'))}
        />
      )}
      {advanceNoticeHours > 0 && (
        <Term
          icon="calendar-clock-outline"
          text={strings.advanceNotice(formatNotice(advanceNoticeHours))}
        />
      )}
      <Term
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
