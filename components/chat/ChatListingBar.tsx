import { useNavigation } from '@react-navigation/native';

import { Button, CompactText, Row, ThumbnailRow, Touchable } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { chatStrings } from '@/constants/strings/chat';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { BookingState, ConversationSummary } from '@/services/api/generated';
import { formatDateRange } from '@/utils/calendarDates';
import { formatPrice } from '@/utils/money';
import { joinFacts } from '@/utils/text';

const OPEN_STATE_LABELS: Partial<Record<BookingState, string>> = chatStrings.bookingStates;

function describeOpenBooking({ booking }: ConversationSummary): string | undefined {
  const stateLabel = booking && OPEN_STATE_LABELS[booking.state];
  if (!stateLabel) return undefined;
  return joinFacts(formatDateRange(booking.startDate, booking.endDate), stateLabel);
}

function describeListing({ listing }: ConversationSummary): string {
  if (!listing.isLive) return chatStrings.listingUnavailable;
  return chatStrings.dailyPrice(formatPrice(listing.dailyPrice, listing.currency));
}

export function ChatListingBar({ conversation }: { conversation: ConversationSummary }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { listing, listingId, bookingId, renterId, restriction } = conversation;
  const isRenter = useCurrentUser().id === renterId;
  const openBookingText = describeOpenBooking(conversation);
  const canBook = isRenter && listing.isLive && !restriction && !openBookingText;
  const openListing = () => navigation.navigate('ListingDetail', { listingId });

  return (
    <CompactText>
      <Row gap="md" style={styles.bar}>
        <Touchable disabled={!listing.isLive} onPress={openListing} style={styles.listing}>
          <ThumbnailRow
            size="small"
            imageUrl={listing.coverUrl}
            title={listing.title}
            subtitle={openBookingText ?? describeListing(conversation)}
          />
        </Touchable>
        {canBook && <Button size="small" label={chatStrings.book} onPress={openListing} />}
        {!canBook && bookingId !== null && (
          <Button
            size="small"
            variant="outline"
            label={chatStrings.viewTrip}
            accessibilityLabel={chatStrings.viewTripLabel}
            onPress={() => navigation.navigate('TripDetail', { bookingId })}
          />
        )}
      </Row>
    </CompactText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  listing: { flex: 1 },
}));
