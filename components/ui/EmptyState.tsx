import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';
import { useWindowSize } from '@/hooks/useWindowSize';

import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const { isShort } = useWindowSize();
  return (
    <Column style={styles.container}>
      <IconCircle icon={icon} size={isShort ? 64 : 104} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="small" color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  message: { maxWidth: 256 },
  action: { minWidth: 200, marginTop: spacing.sm },
});
