import { useNavigation } from '@react-navigation/native';

import { tripDetailStrings as strings } from '@/constants/strings/tripDetail';
import type { BookingDetail } from '@/services/api/generated';

/** The most urgent of the booking's allowed actions that opens another screen. */
export function usePrimaryTripAction(booking: BookingDetail | undefined) {
  const navigation = useNavigation();
  if (!booking) return undefined;
  const bookingId = booking.id;
  const openCardForm = () => navigation.navigate('ReplaceCard', { bookingId });

  const candidates = [
    { action: 'pay', label: strings.addCard, icon: 'credit-card-outline', onPress: openCardForm },
    {
      action: 'check_in',
      label: strings.checkIn,
      icon: 'camera-outline',
      onPress: () => navigation.navigate('Handover', { bookingId, stage: 'checkin' }),
    },
    {
      action: 'check_out',
      label: strings.checkOut,
      icon: 'camera-outline',
      onPress: () => navigation.navigate('Handover', { bookingId, stage: 'checkout' }),
    },
    {
      action: 'review',
      label: strings.review,
      icon: 'star-outline',
      onPress: () => navigation.navigate('WriteReview', { bookingId }),
    },
    {
      action: 'replace_card',
      label: strings.replaceCard,
      icon: 'credit-card-outline',
      onPress: openCardForm,
    },
  ] as const;
  return candidates.find(({ action }) => booking.allowedActions.includes(action));
}
