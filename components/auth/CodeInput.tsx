import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { radius } from '@/constants/radius';
import { signInStrings } from '@/constants/strings/account';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { CODE_LENGTH } from '@/utils/accountSchemas';

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** One transparent input over six boxes, so that paste, autofill and screen readers all work. */
export function CodeInput({ value, onChange, hasError }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={signInStrings.codeLabel}
        value={value}
        // Not `maxLength`, which would cut a pasted "123 456" before its space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accentIcon, backgroundColor: colors.accentTint },
  invalidBox: { borderWidth: 2, borderColor: colors.error, backgroundColor: colors.surface },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
