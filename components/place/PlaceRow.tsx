import { StyleSheet } from 'react-native';

import { Column, IconCircle, Text, Touchable, type IconName } from '@/components/ui';
import { spacing } from '@/constants/spacing';

interface PlaceRowProps {
  icon: IconName;
  title: string;
  description?: string;
  disabled?: boolean;
  onPress: () => void;
}

export function PlaceRow({ icon, title, description, disabled, onPress }: PlaceRowProps) {
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
      <IconCircle icon={icon} size={40} />
      <Column fill gap="none">
        <Text variant="bodyStrong">{title}</Text>
        {description !== undefined && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
