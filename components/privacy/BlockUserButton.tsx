import { Button, ConfirmSheet } from '@/components/ui';
import { chatStrings } from '@/constants/strings/chat';
import { blockStrings } from '@/constants/strings/privacy';
import { useConfirmation } from '@/hooks/form/useConfirmation';
import { useBlockUserMutation } from '@/services/api/privacy';
import { useGetUserProfileQuery } from '@/services/api/reviews';

export function BlockUserButton({ userId }: { userId: string }) {
  const name =
    useGetUserProfileQuery({ userId }).currentData?.asRenter.firstName ?? blockStrings.unnamed;
  const [blockUser, { isSuccess }] = useBlockUserMutation();
  const block = useConfirmation(() => blockUser({ userId }).unwrap(), blockStrings.blocked(name));
  return (
    <>
      <Button
        variant="outline"
        icon="account-cancel-outline"
        label={isSuccess ? blockStrings.blocked(name) : chatStrings.block(name)}
        disabled={isSuccess}
        onPress={block.open}
      />
      <ConfirmSheet
        {...block.sheetProps}
        isDestructive
        title={chatStrings.blockTitle(name)}
        message={chatStrings.blockMessage}
        confirmLabel={chatStrings.blockConfirm}
      />
    </>
  );
}
