import { StyleSheet, View } from 'react-native';

import { Column, Row, Switch, Text } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { notificationStrings } from '@/constants/strings/notifications';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { CategoryChannels, ChannelChoice } from '@/services/api/generated';

export type Channel = keyof ChannelChoice;

/** The column headings above the rows' switches. Each switch has a full label of its own. */
export function ChannelHeadings({ channels }: { channels: Channel[] }) {
  return (
    <Row aria-hidden gap="xs" style={styles.headings}>
      {channels.map((channel) => (
        <Text
          key={channel}
          variant="captionStrong"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.column}
        >
          {notificationStrings.channels[channel]}
        </Text>
      ))}
    </Row>
  );
}

interface CategorySettingsRowProps {
  setting: CategoryChannels;
  channels: Channel[];
  onChange: (choice: ChannelChoice) => void;
}

export function CategorySettingsRow({ setting, channels, onChange }: CategorySettingsRowProps) {
  const { category, ...choice } = setting;
  const { label, description } = notificationStrings.categories[category];
  return (
    <Row gap="xs" style={styles.row}>
      <Column fill gap="none">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Column>
      {channels.map((channel) => (
        <View key={channel} style={[styles.column, styles.switchCell]}>
          <Switch
            label={notificationStrings.switchLabel(label, notificationStrings.channels[channel])}
            value={choice[channel]}
            onChange={(isEnabled) => onChange({ ...choice, [channel]: isEnabled })}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  headings: { justifyContent: 'flex-end', paddingVertical: spacing.sm },
  row: { paddingVertical: spacing.sm },
  // As wide as the widest system switch.
  column: { width: 64 },
  switchCell: { minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
