import { Column, IconCircle, Text, type IconName } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { StyleSheet } from 'react-native';

interface PrivacyIntroductionProps {
  icon: IconName;
  heading: string;
  text: string;
}

export function PrivacyIntroduction({ icon, heading, text }: PrivacyIntroductionProps) {
  return (
    <Column gap="sm" style={styles.introduction}>
      <IconCircle icon={icon} size={64} />
      <Text role="heading" variant="heading" align="center">
        {heading}
      </Text>
      <Text color="textSecondary" align="center">
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingVertical: spacing.sm },
});
