import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { useErrorAnnouncement } from '@/hooks/form/useErrorAnnouncement';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message?: string }) {
  useErrorAnnouncement(message);
  if (!message) return null;
  return (
    <Row accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <Text variant="small" color="error">
        {message}
      </Text>
    </Row>
  );
}

/** Places a label above a control, and its hint or error and a counter below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldProps & { counter?: string }>) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="smallStrong">{label}</Text>}
      {children}
      {Boolean(error || hint || counter) && (
        <Row style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            )}
          </View>
          {counter !== undefined && (
            <Text variant="caption" color="textSecondary">
              {counter}
            </Text>
          )}
        </Row>
      )}
    </View>
  );
}

export const useFieldBoxStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  disabled: { backgroundColor: colors.page },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { alignItems: 'flex-start' },
  message: { flex: 1 },
  error: { alignItems: 'flex-start', gap: spacing.xs + 2 },
});
