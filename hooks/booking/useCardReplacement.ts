import { toast } from 'sonner-native';

import { replaceCardStrings } from '@/constants/strings/checkout';
import { useGetBookingQuery, useReplaceDepositCardMutation } from '@/services/api/bookings';

import { useBookingPayment } from './useBookingPayment';
import { useCardForm } from './useCardForm';

/** Takes a card for a booking that needs one: to pay its request, or to hold its deposit. */
export function useCardReplacement(bookingId: string, onAccepted: () => void) {
  const bookingQuery = useGetBookingQuery({ bookingId });
  const submitPayment = useBookingPayment();
  const [replaceDepositCard] = useReplaceDepositCardMutation();
  const actions = bookingQuery.currentData?.allowedActions ?? [];
  const isPayment = actions.includes('pay');

  const cardForm = useCardForm(async (card) => {
    if (isPayment) await submitPayment(bookingId, card);
    else await replaceDepositCard({ bookingId, paymentInput: { card } }).unwrap();
    toast.success(isPayment ? replaceCardStrings.cardAccepted : replaceCardStrings.depositHeld);
    onAccepted();
  });

  return {
    bookingQuery,
    cardForm,
    isPayment,
    needsCard: isPayment || actions.includes('replace_card'),
  };
}
