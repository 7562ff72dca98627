import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Divider } from './Layout';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps extends RowLabelProps {
  icon: IconName;
  value?: string;
  onPress: () => void;
  isDestructive?: boolean;
  /** False in a sheet of actions, where a chevron would promise another screen. */
  hasChevron?: boolean;
}

export function MenuRow({
  icon,
  label,
  description,
  value,
  onPress,
  isDestructive,
  hasChevron = true,
}: MenuRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={icon} color={isDestructive ? 'error' : 'accentIcon'} />
      <RowLabel
        label={label}
        description={description}
        variant="body"
        color={isDestructive ? 'error' : 'text'}
      />
      {value !== undefined && (
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {value}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </Touchable>
  );
}

/** A card that draws a divider between its rows. */
export function MenuCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none" style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
