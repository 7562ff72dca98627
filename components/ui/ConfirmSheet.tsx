import type { PropsWithChildren } from 'react';

import { commonStrings } from '@/constants/strings/common';

import { Button } from './Button';
import { Column } from './Layout';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmationProps extends PropsWithChildren {
  /** States the consequence of confirming. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  error?: string | null;
}

/** The content of a `ConfirmSheet`, for a sheet that shows it as its second step. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  onConfirm,
  onClose,
  isDestructive,
  loading,
  disabled,
  error,
  children,
}: ConfirmationProps) {
  return (
    <>
      {message ? <Text color="textBody">{message}</Text> : null}
      {children}
      {error ? <Notice tone="error" message={error} /> : null}
      <Column gap="sm">
        <Button
          haptic
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          loading={loading}
          disabled={disabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="outline" onPress={onClose} />
      </Column>
    </>
  );
}

export function ConfirmSheet({
  isOpen,
  title,
  ...props
}: ConfirmationProps & Omit<SheetProps, 'footer'>) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={props.onClose}>
      <Confirmation {...props} />
    </Sheet>
  );
}
