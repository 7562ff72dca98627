import { StyleSheet } from 'react-native';

import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldButtonProps extends FieldProps {
  value?: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function FieldButton({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: FieldButtonProps) {
  const boxStyles = useFieldBoxStyles();
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={value ? `${label}, ${value}` : label}
        onPress={onPress}
        style={[boxStyles.box, Boolean(error) && boxStyles.invalid]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16 },
});
