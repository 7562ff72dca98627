import type { RootScreenProps } from '@/app/navigation/types';
import { buildChargeLines, PriceRows } from '@/components/booking/PriceRows';
import {
  AmountRow,
  BackHeader,
  Button,
  Card,
  Column,
  Divider,
  QueryView,
  Screen,
  ScrollBody,
  ThumbnailRow,
} from '@/components/ui';
import { priceStrings, receiptStrings as strings } from '@/constants/strings/checkout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useShareDownload } from '@/hooks/useShareDownload';
import { useGetReceiptQuery } from '@/services/api/bookings';
import type { Receipt } from '@/services/api/generated';
import { formatDateRange, formatLongDate, getDateInZone } from '@/utils/calendarDates';
import { getTown } from '@/utils/listingFacts';
import { joinFacts } from '@/utils/text';

function ChargesCard({ receipt }: { receipt: Receipt }) {
  const { listing } = receipt;
  const dates = formatDateRange(receipt.startDate, receipt.endDate);
  return (
    <Card>
      <ThumbnailRow
        imageUrl={listing.photoUrl}
        title={listing.title}
        subtitle={joinFacts(dates, getTown(listing))}
      />
      <Divider />
      <PriceRows
        currency={receipt.currency}
        lines={[
          ...buildChargeLines(receipt),
          { label: priceStrings.refund, amount: -receipt.refundedAmount },
          { label: priceStrings.depositCharge, amount: receipt.depositCharge },
        ]}
        total={{ label: priceStrings.totalPaid, amount: receipt.netAmount }}
      />
    </Card>
  );
}

function FactsCard({ receipt }: { receipt: Receipt }) {
  const { chargedAt, refundedAt, cardLastDigits, timeZone } = receipt;
  const formatDay = (instant: string) => formatLongDate(getDateInZone(instant, timeZone));
  return (
    <Card title={strings.number(receipt.number)}>
      <Column gap="sm">
        <AmountRow label={strings.renter} value={receipt.renterName} />
        <AmountRow label={strings.owner} value={receipt.ownerName} />
        {chargedAt !== null && <AmountRow label={strings.paidOn} value={formatDay(chargedAt)} />}
        {refundedAt !== null && (
          <AmountRow label={strings.refundedOn} value={formatDay(refundedAt)} />
        )}
        {cardLastDigits !== null && (
          <AmountRow label={strings.card} value={strings.cardEnding(cardLastDigits)} />
        )}
      </Column>
    </Card>
  );
}

export function ReceiptScreen({ route }: RootScreenProps<'Receipt'>) {
  const { bookingId } = route.params;
  const query = useGetReceiptQuery({ bookingId });
  const { shareDownload, isDownloading } = useShareDownload();
  const isOffline = useIsOffline();
  const receiptNumber = query.currentData?.number;

  function share() {
    void shareDownload({
      url: `/bookings/${bookingId}/receipt.html`,
      fileName: `roadstead-receipt-${receiptNumber}.html`,
      mimeType: 'text/html',
    });
  }

  return (
    <Screen
      header={<BackHeader title={strings.title} />}
      footer={
        receiptNumber && (
          <Button
            icon="share-variant-outline"
            label={strings.share}
            loading={isDownloading}
            disabled={isOffline}
            onPress={share}
          />
        )
      }
    >
      <QueryView query={query}>
        {(receipt) => (
          <ScrollBody onRefresh={query.refetch}>
            <ChargesCard receipt={receipt} />
            <FactsCard receipt={receipt} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
