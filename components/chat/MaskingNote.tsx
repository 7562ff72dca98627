import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { chatStrings } from '@/constants/strings/chat';

export function MaskingNote() {
  return (
    <Row justify="center" style={styles.note}>
      <Icon name="shield-lock-outline" size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {chatStrings.maskingNote}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.md, paddingBottom: spacing.xs } });
