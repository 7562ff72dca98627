import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/spacing';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  prefix?: string;
  right?: ReactNode;
  /** Shows the character count against `maxLength`. */
  hasCounter?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  prefix,
  right,
  hasCounter,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', maxLength, multiline, editable = true } = inputProps;

  return (
    <View style={style}>
      <Field
        label={label}
        isLabelHidden={isLabelHidden}
        hint={hint}
        error={error}
        counter={hasCounter ? `${value.length} / ${maxLength}` : undefined}
      >
        <View
          style={[
            boxStyles.box,
            isFocused && boxStyles.focused,
            Boolean(error) && boxStyles.invalid,
            !editable && boxStyles.disabled,
          ]}
        >
          {icon && <Icon name={icon} size={20} color="textSecondary" />}
          {prefix !== undefined && (
            <Text color="textSecondary" style={styles.prefix}>
              {prefix}
            </Text>
          )}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.accentIcon}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, multiline && styles.multiline]}
            {...inputProps}
          />
          {right}
        </View>
      </Field>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prefix: { flexShrink: 0, fontSize: 16 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
