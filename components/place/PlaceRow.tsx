import { StyleSheet } from 'react-native';

import { IconCircle, RowLabel, Touchable, type IconName } from '@/components/ui';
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
      <RowLabel label={title} description={description} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
