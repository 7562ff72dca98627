import { cancellationStrings } from '@/constants/strings/tripDetail';
import { useConfirmation } from '@/hooks/form/useConfirmation';
import {
  useCancelBookingMutation,
  useLazyGetCancellationPreviewQuery,
} from '@/services/api/bookings';
import { toApiError } from '@/services/api/errors';

/** Cancels for the refund that the preview showed. If that has changed, the preview reloads. */
export function useCancellation(bookingId: string) {
  const [loadPreview, previewQuery] = useLazyGetCancellationPreviewQuery();
  const [cancelBooking] = useCancelBookingMutation();
  const isPreviewCurrent = previewQuery.isSuccess && !previewQuery.isFetching;
  const preview = isPreviewCurrent ? previewQuery.data : undefined;

  function reloadPreview() {
    void loadPreview({ bookingId });
  }

  const confirmation = useConfirmation(async () => {
    try {
      await cancelBooking({ bookingId, body: { expectedRefund: preview?.refund } }).unwrap();
    } catch (error) {
      if (toApiError(error).code === 'refund_changed') reloadPreview();
      throw error;
    }
  }, cancellationStrings.cancelled);

  function open() {
    reloadPreview();
    confirmation.open();
  }

  return {
    open,
    sheetProps: confirmation.sheetProps,
    preview,
    previewError: previewQuery.isFetching ? undefined : previewQuery.error,
    reloadPreview,
  };
}
