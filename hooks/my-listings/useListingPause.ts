import { toast } from 'sonner-native';

import { myListingsStrings as strings } from '@/constants/strings/myListings';
import { showErrorToast } from '@/hooks/toasts';
import type { OwnedListing } from '@/services/api/generated';
import { usePauseListingMutation, useResumeListingMutation } from '@/services/api/listings';

export function useListingPause({ id: listingId, state }: OwnedListing) {
  const [pauseListing, pause] = usePauseListingMutation();
  const [resumeListing, resume] = useResumeListingMutation();
  const isPaused = state === 'paused';

  async function togglePause(): Promise<void> {
    try {
      await (isPaused ? resumeListing : pauseListing)({ listingId }).unwrap();
      toast.success(isPaused ? strings.resumed : strings.paused);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { isPaused, isToggling: pause.isLoading || resume.isLoading, togglePause };
}
