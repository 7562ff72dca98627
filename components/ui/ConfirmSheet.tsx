import { commonStrings } from '@/constants/strings/common';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  /** States the consequence of confirming. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  onConfirm,
  isDestructive,
  loading,
  disabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            haptic
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            loading={loading}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outline" onPress={sheetProps.onClose} />
        </>
      }
    >
      {message ? <Text color="textBody">{message}</Text> : null}
      {children}
      {error ? <Notice tone="error" message={error} /> : null}
    </Sheet>
  );
}
