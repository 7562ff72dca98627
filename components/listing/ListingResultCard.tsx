import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  Column,
  CompactText,
  PhotoCarousel,
  Rating,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { listingFactStrings } from '@/constants/strings/listingDetail';
import type { ListingCard } from '@/services/api/generated';
import { formatListingSpecs } from '@/utils/listingFacts';
import { formatPrice } from '@/utils/money';
import { formatDistance } from '@/utils/numbers';
import { joinFacts } from '@/utils/text';

import { PriceLabel } from './PriceLabel';
import { SaveButton } from './SaveButton';
import { SuperOwnerBadge } from './SuperOwnerBadge';

const PHOTO_ASPECT_RATIO = 350 / 208;

export const ListingResultCard = memo(function ListingResultCard({
  listing,
}: {
  listing: ListingCard;
}) {
  const navigation = useNavigation();
  const { id, title, currency, distanceKm, tripTotal } = listing;
  const openListing = () => navigation.navigate('ListingDetail', { listingId: id });
  const location =
    distanceKm === null ? listing.placeLabel : listingFactStrings.away(formatDistance(distanceKm));
  const total =
    tripTotal !== null && `${formatPrice(tripTotal, currency)} ${listingFactStrings.total}`;

  return (
    <Card padding="none">
      <PhotoCarousel
        urls={listing.photos}
        label={title}
        aspectRatio={PHOTO_ASPECT_RATIO}
        onPressPhoto={openListing}
      />
      <Touchable role="link" onPress={openListing} style={styles.details}>
        <Row wrap gap="md" style={styles.titleRow}>
          <Text variant="subheading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Rating average={listing.ratingAvg} count={listing.ratingCount} />
        </Row>
        <Text variant="small" color="textSecondary">
          {joinFacts(formatListingSpecs(listing), location)}
        </Text>
        <PriceLabel
          amount={listing.dailyPrice}
          currency={currency}
          suffix={joinFacts(listingFactStrings.perDay, total)}
        />
      </Touchable>
      <CompactText>
        <Column gap="xs" style={styles.badges}>
          {listing.superOwner && <SuperOwnerBadge />}
          {listing.instantBook && (
            <Badge tone="info" icon="lightning-bolt" label={listingFactStrings.instantBook} />
          )}
        </Column>
      </CompactText>
      <SaveButton listing={listing} style={styles.saveButton} />
    </Card>
  );
});

const styles = StyleSheet.create({
  details: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 14,
  },
  titleRow: { alignItems: 'flex-start', rowGap: spacing.xs },
  // The rating moves below the title when large text leaves the title less than this share.
  title: { flexGrow: 1, flexBasis: '66%' },
  badges: { position: 'absolute', top: spacing.md, left: spacing.md, pointerEvents: 'none' },
  saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
