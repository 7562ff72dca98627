import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Figure {
  icon: IconName;
  label: string;
  value: string | number | null;
}

/** A row of labelled values that wraps at large text sizes. It omits a figure without a value. */
export function FigureCard({ figures }: { figures: readonly Figure[] }) {
  const presentFigures = figures.filter(({ value }) => value);
  if (presentFigures.length === 0) return null;
  return (
    <Card padding="none">
      <Row wrap justify="center" style={styles.row}>
        {presentFigures.map(({ icon, label, value }) => (
          <Column key={label} accessible gap="none" style={styles.figure}>
            <Icon name={icon} size={24} color="accentIcon" />
            <Text variant="bodyStrong" align="center" numberOfLines={1}>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.sm, paddingVertical: 14 },
  figure: { flexGrow: 1, maxWidth: '48%', alignItems: 'center' },
});
