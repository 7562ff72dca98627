import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PriceLabel } from '@/components/listing/PriceLabel';
import { Card, CompactText, Rating, Row, ThumbnailRow } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { listingFactStrings } from '@/constants/strings/listingDetail';
import type { ListingCard, ListingDetail } from '@/services/api/generated';
import { formatListingSpecs } from '@/utils/listingFacts';

/** Sits just above the List button. */
const BOTTOM_OFFSET = 64;

export function MapListingCards({
  listings,
}: {
  listings: readonly (ListingCard | ListingDetail)[];
}) {
  const navigation = useNavigation();
  const [rowWidth, setRowWidth] = useState(0);
  const fullWidth = rowWidth - 2 * spacing.gutter;
  // A narrower card lets the next one show, as a hint that the row scrolls.
  const width = listings.length > 1 ? fullWidth - spacing.lg : fullWidth;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {listings.map((listing) => (
        <Card
          key={listing.id}
          padding="compact"
          onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
          style={rowWidth > 0 && { width }}
        >
          <CompactText>
            <ThumbnailRow
              imageUrl={listing.photos[0]}
              title={listing.title}
              subtitle={formatListingSpecs(listing)}
            >
              <Row justify="between" gap="none" wrap>
                <PriceLabel
                  isCompact
                  amount={listing.dailyPrice}
                  currency={listing.currency}
                  suffix={listingFactStrings.perDay}
                />
                <Rating average={listing.ratingAvg} count={listing.ratingCount} />
              </Row>
            </ThumbnailRow>
          </CompactText>
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, bottom: BOTTOM_OFFSET },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
