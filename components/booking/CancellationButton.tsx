import { Button, ConfirmSheet, Notice, Skeleton, Text } from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { cancellationStrings as strings } from '@/constants/strings/tripDetail';
import { useCancellation } from '@/hooks/booking/useCancellation';
import { getErrorMessage } from '@/services/api/errors';
import type { BookingDetail, CancellationPreview } from '@/services/api/generated';

import { PriceRows } from './PriceRows';

function describeConsequence(preview: CancellationPreview, name: string): string {
  if (preview.countsAgainstOwner) return strings.ownerMessage(name);
  return preview.ownerShare > 0 ? strings.lateMessage(name) : strings.fullRefundMessage;
}

function CancellationAmounts({ preview, name }: { preview: CancellationPreview; name: string }) {
  const isOwner = preview.countsAgainstOwner;
  return (
    <>
      <Text color="textBody">{describeConsequence(preview, name)}</Text>
      <PriceRows
        currency={preview.currency}
        lines={[
          {
            label: isOwner ? strings.renterPaid(name) : strings.youPaid,
            amount: preview.chargedAmount,
          },
          { label: strings.ownerKeeps(name), amount: -preview.ownerShare },
        ]}
        total={{
          label: isOwner ? strings.renterRefund(name) : strings.yourRefund,
          amount: preview.refund,
        }}
      />
      {isOwner && <Notice icon="alert-outline" message={strings.ownerRecord} />}
    </>
  );
}

export function CancellationButton({ booking }: { booking: BookingDetail }) {
  const { open, sheetProps, preview, previewError, reloadPreview } = useCancellation(booking.id);
  return (
    <>
      <Button variant="destructive" label={strings.cancel} onPress={open} />
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        title={strings.cancelTitle}
        confirmLabel={strings.cancel}
        cancelLabel={strings.keepTrip}
        disabled={!preview}
      >
        {preview && <CancellationAmounts preview={preview} name={booking.otherParty.firstName} />}
        {!preview && !previewError && <Skeleton height={112} />}
        {!preview && previewError && (
          <Notice
            tone="error"
            message={getErrorMessage(previewError)}
            action={{ label: commonStrings.retry, onPress: reloadPreview }}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
