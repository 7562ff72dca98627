import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui';
import { tripDetailStrings } from '@/constants/strings/tripDetail';
import type { BookingDetail } from '@/services/api/generated';
import { formatWeekdayDateTime } from '@/utils/instants';

const strings = tripDetailStrings.depositDeclined;

function describeNextStep({ role, state, otherParty, startsAt, timeZone }: BookingDetail): string {
  const isBeforeStart = state === 'confirmed';
  if (role === 'owner') {
    const describe = isBeforeStart ? strings.ownerBeforeStart : strings.ownerAfterStart;
    return describe(otherParty.firstName);
  }
  if (!isBeforeStart) return strings.renterAfterStart;
  return strings.renterBeforeStart(formatWeekdayDateTime(startsAt, timeZone));
}

export function DeclinedDepositNotice({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const replaceCard = {
    label: tripDetailStrings.replaceCard,
    onPress: () => navigation.navigate('ReplaceCard', { bookingId: booking.id }),
  };
  return (
    <Notice
      tone="error"
      icon="credit-card-off-outline"
      title={booking.role === 'owner' ? strings.ownerTitle : strings.renterTitle}
      message={describeNextStep(booking)}
      action={booking.allowedActions.includes('replace_card') ? replaceCard : undefined}
    />
  );
}
