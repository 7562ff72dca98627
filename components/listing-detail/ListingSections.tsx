import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { ListingReviewsSection } from '@/components/review/ListingReviewsSection';
import { Button, Column, IconRow, Notice, Rating, Row, Text } from '@/components/ui';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { listingDetailStrings as strings } from '@/constants/strings/listingDetail';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { ListingDetail } from '@/services/api/generated';
import { joinFacts } from '@/utils/text';

import { AreaCard } from './AreaCard';
import { AvailabilityCard } from './AvailabilityCard';
import { OwnerCard } from './OwnerCard';
import { SpecsCard } from './SpecsCard';
import { TermsCard } from './TermsCard';

/** The panel below the gallery. `children` go directly under the title. */
export function ListingSections({
  listing,
  children,
}: PropsWithChildren<{ listing: ListingDetail }>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const modelName = [listing.make, listing.model].filter(Boolean).join(' ');

  return (
    <Column style={styles.panel}>
      <Column gap="xs">
        <Text role="heading" variant="title" style={styles.title}>
          {listing.title || strings.untitled}
        </Text>
        <Row wrap gap="md" style={styles.facts}>
          <Rating isVerbose average={listing.ratingAvg} count={listing.ratingCount} />
          {listing.placeLabel !== '' && (
            <IconRow icon="map-marker-outline" text={listing.placeLabel} gap="xs" />
          )}
        </Row>
      </Column>
      {listing.isOwn && (
        <Notice
          tone="info"
          icon="eye-outline"
          message={listing.state === 'live' ? strings.preview : strings.previewNotLive}
        />
      )}
      {children}
      <SpecsCard listing={listing} />
      <OwnerCard listing={listing} />
      {listing.description !== '' && (
        <Column gap="sm" style={styles.about}>
          <Text role="heading" variant="subheading">
            {strings.about[listing.kind]}
          </Text>
          <Text color="textBody">{listing.description}</Text>
          <Text variant="small" color="textSecondary">
            {joinFacts(modelName, listing.year?.toString())}
          </Text>
        </Column>
      )}
      <TermsCard listing={listing} />
      <AreaCard listing={listing} />
      <AvailabilityCard listing={listing} />
      <ListingReviewsSection listingId={listing.id} />
      {!listing.isOwn && (
        <Button
          variant="text"
          size="small"
          icon="flag-outline"
          label={strings.report}
          onPress={() => navigation.navigate('Report', { listingId: listing.id })}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginTop: -radius.sheet,
    padding: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  title: { fontSize: 22, lineHeight: 28 },
  facts: { rowGap: spacing.xs },
  about: { paddingVertical: spacing.xs },
}));
