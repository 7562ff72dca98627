import { useState } from 'react';
import { Linking } from 'react-native';

import { showErrorToast } from '@/hooks/toasts';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import {
  useCreatePayoutAccountLinkMutation,
  useSyncPayoutAccountMutation,
} from '@/services/api/earnings';

/** Opens the gateway's page in the browser, and fetches the account when the owner returns. */
export function usePayoutAccountLink() {
  const [createLink, { isLoading: isOpening }] = useCreatePayoutAccountLinkMutation();
  const [syncAccount] = useSyncPayoutAccountMutation();
  const [hasOpenedLink, setHasOpenedLink] = useState(false);

  useAppStateChange((appState) => {
    if (appState === 'active' && hasOpenedLink) void syncAccount();
  });

  async function openLink() {
    try {
      const { url } = await createLink().unwrap();
      await Linking.openURL(url);
      setHasOpenedLink(true);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { openLink, isOpening, hasOpenedLink };
}
