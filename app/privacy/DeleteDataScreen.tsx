import { DeletionPreview } from '@/components/privacy/DeletionPreview';
import { PendingDeletion } from '@/components/privacy/PendingDeletion';
import {
  BackHeader,
  Button,
  CardsSkeleton,
  ConfirmSheet,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
} from '@/components/ui';
import { deletionStrings as strings } from '@/constants/strings/privacy';
import { useConfirmation } from '@/hooks/form/useConfirmation';
import {
  useGetDeletionStatusQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
} from '@/services/api/privacy';
import { pluralize } from '@/utils/text';

export function DeleteDataScreen() {
  const query = useGetDeletionStatusQuery();
  const [requestDeletion] = useRequestDeletionMutation();
  const [withdrawDeletion] = useWithdrawDeletionMutation();
  const deletion = useConfirmation(() => requestDeletion().unwrap(), strings.recorded);
  const withdrawal = useConfirmation(() => withdrawDeletion().unwrap(), strings.undone);
  const cancelledCount = query.currentData?.cancelledTrips.length ?? 0;

  const footer = query.currentData?.requestedAt ? (
    <Button label={strings.keep} onPress={withdrawal.open} />
  ) : (
    <Button variant="danger" label={strings.submit} onPress={deletion.open} />
  );

  return (
    <Screen header={<BackHeader title={strings.title} />} footer={query.currentData && footer}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(status) => (
          <ScrollBody onRefresh={query.refetch}>
            {status.requestedAt === null ? (
              <DeletionPreview status={status} />
            ) : (
              <PendingDeletion status={status} requestedAt={status.requestedAt} />
            )}
          </ScrollBody>
        )}
      </QueryView>
      <ConfirmSheet
        {...deletion.sheetProps}
        isDestructive
        title={strings.confirmTitle}
        message={strings.confirmMessage}
        confirmLabel={strings.confirm}
        cancelLabel={strings.keep}
      >
        {cancelledCount > 0 && (
          <Notice
            icon="alert-outline"
            message={strings.confirmCancellations(pluralize(cancelledCount, 'trip'))}
          />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        {...withdrawal.sheetProps}
        title={strings.undoTitle}
        message={strings.undoMessage}
        confirmLabel={strings.undoConfirm}
      />
    </Screen>
  );
}
