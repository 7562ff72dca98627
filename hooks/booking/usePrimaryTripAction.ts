import { StackActions, useNavigation } from '@react-navigation/native';

import { tripDetailStrings as strings } from '@/constants/strings/tripDetail';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { BookingDetail, BookingState } from '@/services/api/generated';

const UNFULFILLED_STATES: BookingState[] = ['declined', 'expired', 'cancelled'];

/** The booking's most urgent next step that opens another screen. */
export function usePrimaryTripAction(booking: BookingDetail | undefined) {
  const navigation = useNavigation();
  const { suspended } = useCurrentUser();
  if (!booking) return undefined;
  if (booking.role === 'renter' && UNFULFILLED_STATES.includes(booking.state) && !suspended) {
    return {
      label: strings.findAnother(booking.listing.kind),
      icon: 'magnify',
      onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Explore' })),
    } as const;
  }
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
  // During a dispute the review is in the menu, so that it does not outrank the answer.
  const urgentActions = booking.allowedActions.filter(
    (action) => action !== 'review' || booking.state !== 'disputed',
  );
  return candidates.find(({ action }) => urgentActions.includes(action));
}
