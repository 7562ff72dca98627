import { SignOutButton } from '@/components/auth/SignOutButton';
import { ErrorState, ListSkeleton, Screen, TabHeader } from '@/components/ui';
import { appStrings } from '@/constants/strings/app';

interface AccountLoadingScreenProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Shown when the app starts with a session but without a cached profile. */
export function AccountLoadingScreen({ error, onRetry }: AccountLoadingScreenProps) {
  return (
    <Screen
      header={
        <TabHeader
          title={appStrings.name}
          subtitle={appStrings.tagline}
          right={<SignOutButton />}
        />
      }
    >
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <ListSkeleton />}
    </Screen>
  );
}
