import { toast } from 'sonner-native';

import { Confirmation, Notice } from '@/components/ui';
import { myListingsStrings as strings } from '@/constants/strings/myListings';
import { useListingPause } from '@/hooks/my-listings/useListingPause';
import { toApiError } from '@/services/api/errors';
import type { OwnedListing } from '@/services/api/generated';
import { useDeleteListingMutation } from '@/services/api/listings';

import { getListingTitle } from './OwnedListingRow';

const CONFLICT_STATUS = 409;

interface ListingDeletionProps {
  listing: OwnedListing;
  onClose: () => void;
}

export function ListingDeletion({ listing, onClose }: ListingDeletionProps) {
  const [deleteListing, deletion] = useDeleteListingMutation();
  const { isToggling, togglePause } = useListingPause(listing);
  const error = deletion.error ? toApiError(deletion.error) : null;
  const isRefused = error?.status === CONFLICT_STATUS;
  const offersPause = isRefused && listing.state === 'live';
  const describeDeletion =
    listing.state === 'draft' ? strings.deleteDraftMessage : strings.deleteMessage;

  async function confirmDeletion(): Promise<void> {
    const result = await deleteListing({ listingId: listing.id });
    if (result.error) return;
    toast.success(strings.deleted);
    onClose();
  }

  async function pauseListing(): Promise<void> {
    await togglePause();
    onClose();
  }

  return (
    <Confirmation
      message={isRefused ? undefined : describeDeletion(getListingTitle(listing))}
      error={isRefused ? undefined : error?.message}
      confirmLabel={offersPause ? strings.pauseInstead : strings.delete}
      cancelLabel={strings.keep}
      isDestructive={!offersPause}
      disabled={isRefused && !offersPause}
      loading={deletion.isLoading || isToggling}
      onConfirm={offersPause ? pauseListing : confirmDeletion}
      onClose={onClose}
    >
      {isRefused && (
        <Notice tone="error" title={strings.deleteRefusedTitle} message={error.message} />
      )}
    </Confirmation>
  );
}
