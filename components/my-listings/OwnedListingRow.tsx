import { Badge, ThumbnailRow, type BadgeTone, type IconName } from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { myListingsStrings as strings } from '@/constants/strings/myListings';
import type { ListingState, OwnedListing } from '@/services/api/generated';
import { formatPrice } from '@/utils/money';
import { joinFacts, pluralize } from '@/utils/text';
import { findResumeStep, getStepNumber, WIZARD_STEPS } from '@/utils/wizardSteps';

const STATE_BADGES: Record<ListingState, { tone: BadgeTone; icon?: IconName }> = {
  live: { tone: 'success', icon: 'check-circle' },
  paused: { tone: 'info', icon: 'pause-circle-outline' },
  pending_review: { tone: 'waiting', icon: 'clock-outline' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
  draft: { tone: 'neutral' },
};

export function getListingTitle({ title, kind }: OwnedListing): string {
  return title || strings.untitled[kind];
}

function describeListing(listing: OwnedListing): string {
  if (listing.state === 'draft' && listing.missingFields.length > 0) {
    const stepNumber = getStepNumber(findResumeStep(listing.missingFields));
    return commonStrings.stepPosition(stepNumber, WIZARD_STEPS.length);
  }
  return joinFacts(
    listing.dailyPrice > 0 &&
      strings.pricePerDay(formatPrice(listing.dailyPrice, listing.currency)),
    listing.tripCount > 0 && pluralize(listing.tripCount, strings.trip),
  );
}

export function OwnedListingRow({ listing }: { listing: OwnedListing }) {
  return (
    <ThumbnailRow
      imageUrl={listing.photos[0]}
      title={getListingTitle(listing)}
      subtitle={describeListing(listing)}
    >
      <Badge label={strings.states[listing.state]} {...STATE_BADGES[listing.state]} />
    </ThumbnailRow>
  );
}
