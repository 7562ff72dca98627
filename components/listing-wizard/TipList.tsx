import { StyleSheet } from 'react-native';

import { Column, IconRow, Text, type IconName } from '@/components/ui';
import { spacing } from '@/constants/spacing';

interface TipListProps {
  title: string;
  tips: readonly { icon: IconName; text: string }[];
}

export function TipList({ title, tips }: TipListProps) {
  return (
    <Column style={styles.list}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {tips.map((tip) => (
        <IconRow key={tip.text} {...tip} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { marginTop: spacing.md } });
