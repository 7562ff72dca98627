import { useState } from 'react';

import { Button, ConfirmSheet } from '@/components/ui';
import { licenceStrings } from '@/constants/strings/account';
import { useUpdateMeMutation } from '@/services/api/account';
import { getErrorMessage } from '@/services/api/errors';

export function RemoveBoatingLicenceButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  const [updateMe, { isLoading, error }] = useUpdateMeMutation();
  return (
    <>
      <Button
        variant="destructive"
        size="small"
        label={licenceStrings.remove}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={licenceStrings.removeTitle}
        message={licenceStrings.removeMessage}
        confirmLabel={licenceStrings.remove}
        isDestructive
        loading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={() => updateMe({ profileUpdate: { boatLicenceImageId: null } })}
      />
    </>
  );
}
