import { useIdempotencyKey } from '@/hooks/form/useIdempotencyKey';
import { usePayBookingMutation } from '@/services/api/bookings';
import { toApiError } from '@/services/api/errors';
import type { BookingDetail } from '@/services/api/generated';
import type { CardDetails } from '@/utils/cardForm';

export function useBookingPayment() {
  const [payBooking] = usePayBookingMutation();
  const { getKey, resetKey } = useIdempotencyKey();

  return async function submitPayment(
    bookingId: string,
    card: CardDetails,
  ): Promise<BookingDetail> {
    const request = { bookingId, paymentInput: { card } };
    try {
      return await payBooking({ ...request, 'Idempotency-Key': getKey(request) }).unwrap();
    } catch (error) {
      // A decline is final for its key, and the bank may approve the same card next time.
      if (toApiError(error).status === 402) resetKey();
      throw error;
    }
  };
}
