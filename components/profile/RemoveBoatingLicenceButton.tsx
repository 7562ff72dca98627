import { Button, ConfirmSheet } from '@/components/ui';
import { licenceStrings } from '@/constants/strings/account';
import { useConfirmation } from '@/hooks/form/useConfirmation';
import { useUpdateMeMutation } from '@/services/api/account';

export function RemoveBoatingLicenceButton() {
  const [updateMe] = useUpdateMeMutation();
  const removal = useConfirmation(() =>
    updateMe({ profileUpdate: { boatLicenceImageId: null } }).unwrap(),
  );
  return (
    <>
      <Button
        variant="destructive"
        size="small"
        label={licenceStrings.remove}
        onPress={removal.open}
      />
      <ConfirmSheet
        {...removal.sheetProps}
        title={licenceStrings.removeTitle}
        message={licenceStrings.removeMessage}
        confirmLabel={licenceStrings.remove}
        isDestructive
      />
    </>
  );
}
