import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { PriceLabel } from '@/components/listing/PriceLabel';
import { Button, Row, Text, Touchable, type Action } from '@/components/ui';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import {
  listingDetailStrings as strings,
  listingFactStrings,
} from '@/constants/strings/listingDetail';
import type { ListingDetail } from '@/services/api/generated';
import { formatDateRange } from '@/utils/calendarDates';
import type { DateRange } from '@/utils/dateSelection';

interface BookingBarProps {
  listing: ListingDetail;
  dates: DateRange | null;
  total?: number;
  isUnavailable: boolean;
}

export function BookingBar({ listing, dates, total, isUnavailable }: BookingBarProps) {
  const navigation = useNavigation();
  const listingId = listing.id;
  const chooseDates = () => navigation.navigate('ChooseDates', { listingId });
  const price = (
    <PriceLabel
      amount={total ?? listing.dailyPrice}
      currency={listing.currency}
      suffix={total === undefined ? listingFactStrings.perDay : listingFactStrings.total}
    />
  );

  function getAction(): Action {
    if (listing.isOwn)
      return {
        label: strings.edit,
        onPress: () => navigation.navigate('ListingWizard', { listingId }),
      };
    if (isUnavailable) return { label: strings.changeDates, onPress: chooseDates };
    return {
      label: listing.instantBook ? strings.bookNow : strings.request,
      onPress: () =>
        dates
          ? navigation.navigate('Checkout', { listingId, ...dates })
          : navigation.navigate('ChooseDates', { listingId, isBooking: true }),
    };
  }

  return (
    <Row justify="between" gap="md">
      {listing.isOwn ? (
        price
      ) : (
        <Touchable
          accessibilityHint={strings.changeDates}
          onPress={chooseDates}
          style={styles.summary}
        >
          {price}
          <Text
            variant="small"
            color="textSecondary"
            style={isUnavailable ? styles.unavailableDates : styles.dates}
          >
            {dates ? formatDateRange(dates.startDate, dates.endDate) : strings.addDates}
          </Text>
        </Touchable>
      )}
      <Button haptic {...getAction()} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  dates: { textDecorationLine: 'underline' },
  unavailableDates: { textDecorationLine: 'line-through' },
  action: { minWidth: '46%', maxWidth: '60%' },
});
