import { StyleSheet } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface IconHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The top of a card: an icon beside a title and its explanation. */
export function IconHeading({ icon, title, message }: IconHeadingProps) {
  return (
    <Row gap="md" style={styles.row}>
      <IconCircle icon={icon} />
      <Column fill gap="xs">
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
