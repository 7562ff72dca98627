import { selectionAsync } from 'expo-haptics';

import { showErrorToast } from '@/hooks/toasts';
import {
  useGetSavedListingIdsQuery,
  useSaveListingMutation,
  useUnsaveListingMutation,
} from '@/services/api/search';

// Every card subscribes as it scrolls into view, and must not refetch each time.
const SAVED_IDS_MAX_AGE_SECONDS = 300;

/** Subscribes to one listing's saved state, so that a change re-renders no other card. */
export function useSavedListing(listingId: string) {
  const { isSaved } = useGetSavedListingIdsQuery(undefined, {
    refetchOnMountOrArgChange: SAVED_IDS_MAX_AGE_SECONDS,
    selectFromResult: ({ data }) => ({ isSaved: data?.listingIds.includes(listingId) ?? false }),
  });
  const [saveListing] = useSaveListingMutation();
  const [unsaveListing] = useUnsaveListingMutation();

  function toggleSaved() {
    void selectionAsync();
    const request = isSaved ? unsaveListing({ listingId }) : saveListing({ listingId });
    request.unwrap().catch(showErrorToast);
  }

  return { isSaved, toggleSaved };
}
