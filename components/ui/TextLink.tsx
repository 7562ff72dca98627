import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  color?: ColorRole;
  isUnderlined?: boolean;
}

/** An inline action. The negative margin gives it a full touch target in a one-line row. */
export function TextLink({ label, onPress, color = 'accentText', isUnderlined }: TextLinkProps) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="smallStrong" color={color} style={isUnderlined && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
  link: {
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
});
