import { commonStrings } from '@/constants/strings/common';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getErrorMessage } from '@/services/api/errors';

import { EmptyState } from './EmptyState';
import { ScrollBody } from './ScreenBody';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const isOffline = useIsOffline();
  return (
    <ScrollBody>
      <EmptyState
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        title={isOffline ? commonStrings.offlineTitle : commonStrings.loadFailedTitle}
        message={isOffline ? commonStrings.offlineMessage : getErrorMessage(error)}
        action={{ label: commonStrings.retry, onPress: () => void onRetry() }}
      />
    </ScrollBody>
  );
}
