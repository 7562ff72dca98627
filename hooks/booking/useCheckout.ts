import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIdempotencyKey } from '@/hooks/form/useIdempotencyKey';
import { useIsOffline } from '@/hooks/useIsOffline';
import {
  useCreateBookingMutation,
  useGetBookingQuery,
  useGetQuoteQuery,
} from '@/services/api/bookings';
import { toApiError } from '@/services/api/errors';
import type { BookingDetail, BookingInput, GetQuoteApiArg } from '@/services/api/generated';
import type { CardDetails } from '@/utils/cardForm';

import { useBookingPayment } from './useBookingPayment';
import { useCardForm } from './useCardForm';

/** Statuses that say this trip cannot be booked, so that Retry would not help. */
const REFUSAL_STATUSES = [404, 409, 422];

function getQuoteRefusal(error: unknown): string | null {
  if (!error) return null;
  const { status, message } = toApiError(error);
  return REFUSAL_STATUSES.includes(status ?? 0) ? message : null;
}

function isRequestClosed(booking: BookingDetail): boolean {
  return booking.endedAt !== null || !(booking.paidAt || booking.allowedActions.includes('pay'));
}

/** Returns a function that watches a booking whose payment failed here, but may have gone through. */
function usePaymentRecovery(onPaid: (booking: BookingDetail) => void) {
  const [bookingId, setBookingId] = useState<string | null>(null);
  const { currentData: booking } = useGetBookingQuery(bookingId ? { bookingId } : skipToken);
  const reportPayment = useEffectEvent(onPaid);
  useEffect(() => {
    if (booking?.paidAt && !booking.endedAt) reportPayment(booking);
  }, [booking]);
  return setBookingId;
}

export function useCheckout(trip: GetQuoteApiArg, onBooked: (booking: BookingDetail) => void) {
  const quoteQuery = useGetQuoteQuery(trip);
  const quote = quoteQuery.currentData;
  const [createBooking] = useCreateBookingMutation();
  const submitPayment = useBookingPayment();
  const { getKey, resetKey } = useIdempotencyKey();
  const isOffline = useIsOffline();
  const watchBooking = usePaymentRecovery(onBooked);

  function sendRequest(bookingInput: BookingInput) {
    return createBooking({ bookingInput, 'Idempotency-Key': getKey(bookingInput) }).unwrap();
  }

  /** Each attempt replays the first request, until that is closed. */
  async function openRequest(bookingInput: BookingInput): Promise<BookingDetail> {
    const booking = await sendRequest(bookingInput);
    if (!isRequestClosed(booking)) return booking;
    resetKey();
    return sendRequest(bookingInput);
  }

  async function payRequest(bookingId: string, card: CardDetails): Promise<BookingDetail> {
    try {
      return await submitPayment(bookingId, card);
    } catch (error) {
      const { status } = toApiError(error);
      if (status === null || status >= 500) watchBooking(bookingId);
      throw error;
    }
  }

  const cardForm = useCardForm(async (card) => {
    if (!quote) return;
    watchBooking(null);
    try {
      const booking = await openRequest({ ...trip, expectedTotal: quote.total });
      // It is paid already when only the response to the previous attempt was lost.
      onBooked(booking.paidAt ? booking : await payRequest(booking.id, card));
    } catch (error) {
      if (getQuoteRefusal(error)) void quoteQuery.refetch();
      throw error;
    }
  });

  return {
    quoteQuery,
    quoteRefusal: getQuoteRefusal(quoteQuery.error),
    cardForm,
    canSubmit: quote !== undefined && quote.missingLicence === null && !isOffline,
  };
}
