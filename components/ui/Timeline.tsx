import { View } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface TimelineItem {
  title: string;
  description?: string | null;
  value?: string | null;
  isDone?: boolean;
  /** Replaces the check mark, for a step that is not a success. */
  marker?: { icon: IconName; color: ColorRole };
}

export function Timeline({ items }: { items: readonly TimelineItem[] }) {
  const styles = useStyles();
  return (
    <View>
      {items.map(({ title, description, value, isDone, marker }, index) => {
        const isLast = index === items.length - 1;
        return (
          <Row
            key={index}
            accessible
            accessibilityHint={isDone ? commonStrings.stepDone : undefined}
            gap="md"
            style={styles.item}
          >
            <View style={styles.track}>
              <Icon
                name={marker?.icon ?? (isDone ? 'check-circle' : 'circle-outline')}
                size={19}
                color={marker?.color ?? (isDone ? 'success' : 'accentIcon')}
              />
              {!isLast && <View style={styles.connector} />}
            </View>
            <Column fill gap="none" style={!isLast && styles.spacer}>
              <Row justify="between" style={styles.titleRow}>
                <Text variant="smallStrong">{title}</Text>
                {value ? (
                  <Text variant="smallStrong" style={styles.value}>
                    {value}
                  </Text>
                ) : null}
              </Row>
              {description ? (
                <Text variant="caption" color="textSecondary">
                  {description}
                </Text>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { alignItems: 'stretch' },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  titleRow: { alignItems: 'flex-start' },
  value: { flexShrink: 0 },
  spacer: { paddingBottom: spacing.md },
}));
