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

function describeProgress({ missingFields }: OwnedListing): string {
  const stepNumber = getStepNumber(findResumeStep(missingFields));
  return commonStrings.stepPosition(stepNumber, WIZARD_STEPS.length);
}

function describePriceAndTrips(listing: OwnedListing): string {
  return joinFacts(
    listing.dailyPrice > 0 &&
      strings.pricePerDay(formatPrice(listing.dailyPrice, listing.currency)),
    listing.tripCount > 0 && pluralize(listing.tripCount, strings.trip),
  );
}

interface OwnedListingRowProps {
  listing: OwnedListing;
  /** Shows the step at which the wizard resumes instead of the price. */
  showsProgress?: boolean;
}

export function OwnedListingRow({ listing, showsProgress }: OwnedListingRowProps) {
  return (
    <ThumbnailRow
      imageUrl={listing.photos[0]}
      title={getListingTitle(listing)}
      subtitle={
        showsProgress ? describeProgress(listing) : describePriceAndTrips(listing) || undefined
      }
    >
      <Badge label={strings.states[listing.state]} {...STATE_BADGES[listing.state]} />
    </ThumbnailRow>
  );
}
