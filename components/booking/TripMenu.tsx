import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';

import { MenuCard, MenuRow } from '@/components/ui';
import { tripDetailStrings as strings } from '@/constants/strings/tripDetail';
import type { BookingDetail } from '@/services/api/generated';
import { formatDateTime } from '@/utils/instants';
import { LISTING_KIND_ICONS } from '@/utils/listingFacts';

import { WeatherProposalRow } from './WeatherProposalRow';

function callPhone(phone: string) {
  Linking.openURL(`tel:${phone}`).catch(() => toast.error(strings.callFailed));
}

export function TripMenu({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const { allowedActions, deadlines, listingId, id: bookingId } = booking;
  const phone = booking.otherPartyContact?.phone;
  return (
    <MenuCard>
      {phone ? (
        <MenuRow
          icon="phone-outline"
          label={strings.call(booking.otherParty.firstName)}
          description={booking.otherPartyContact?.displayPhone ?? phone}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      <MenuRow
        icon={LISTING_KIND_ICONS[booking.listing.kind]}
        label={strings.viewListing}
        onPress={() => navigation.navigate('ListingDetail', { listingId })}
      />
      {allowedActions.includes('view_receipt') && (
        <MenuRow
          icon="receipt-text-outline"
          label={strings.receipt}
          onPress={() => navigation.navigate('Receipt', { bookingId })}
        />
      )}
      {allowedActions.includes('review') && booking.state === 'disputed' && (
        <MenuRow
          icon="star-outline"
          label={strings.review}
          onPress={() => navigation.navigate('WriteReview', { bookingId })}
        />
      )}
      {allowedActions.includes('propose_weather_cancellation') && (
        <WeatherProposalRow booking={booking} />
      )}
      {allowedActions.includes('report') && (
        <MenuRow
          icon="alert-outline"
          label={strings.report}
          description={
            deadlines.reportUntil
              ? strings.reportUntil(formatDateTime(deadlines.reportUntil, booking.timeZone))
              : undefined
          }
          onPress={() => navigation.navigate('ReportProblem', { bookingId })}
        />
      )}
    </MenuCard>
  );
}
