import { ConfirmSheet } from '@/components/ui';
import { formStrings } from '@/constants/strings/form';

interface DiscardChangesSheetProps {
  isOpen: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({ isOpen, onDiscard, onClose }: DiscardChangesSheetProps) {
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={formStrings.discardTitle}
      message={formStrings.discardMessage}
      confirmLabel={formStrings.discard}
      cancelLabel={formStrings.keepEditing}
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
