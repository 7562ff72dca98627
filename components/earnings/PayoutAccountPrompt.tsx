import { useEffect, useState } from 'react';

import { Button, Card, IconHeading, Notice } from '@/components/ui';
import { earningsStrings } from '@/constants/strings/earnings';
import { usePayoutAccountLink } from '@/hooks/earnings/usePayoutAccountLink';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSyncPayoutAccountMutation } from '@/services/api/earnings';
import { getErrorMessage } from '@/services/api/errors';

const strings = earningsStrings.account;

/** Shown while no payout account is linked. */
export function PayoutAccountPrompt() {
  const isOffline = useIsOffline();
  const { openLink, isOpening, hasOpenedLink } = usePayoutAccountLink();
  const [syncAccount, { isLoading: isSyncing }] = useSyncPayoutAccountMutation();
  const [problem, setProblem] = useState<string>();

  // The system may have closed the app while the owner linked an account in the browser.
  useEffect(() => void syncAccount(), [syncAccount]);

  async function confirmLinked() {
    const { data, error } = await syncAccount();
    if (error) setProblem(getErrorMessage(error));
    else setProblem(data.payoutAccount ? undefined : strings.notLinkedYet);
  }

  return (
    <Card>
      <IconHeading icon="bank-plus" title={strings.promptTitle} message={strings.promptMessage} />
      {problem !== undefined && <Notice tone="error" message={problem} />}
      {hasOpenedLink && (
        <Button
          variant="outline"
          size="small"
          label={strings.confirmLinked}
          loading={isSyncing}
          disabled={isOffline}
          onPress={confirmLinked}
        />
      )}
      <Button
        variant={hasOpenedLink ? 'text' : 'outline'}
        size="small"
        icon="open-in-new"
        label={hasOpenedLink ? strings.reopen : strings.setUp}
        loading={isOpening}
        disabled={isOffline}
        onPress={openLink}
      />
    </Card>
  );
}
