import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LegalConsent } from '@/components/auth/LegalConsent';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Button, Column, FormTextField, Notice, SegmentedControl, Text } from '@/components/ui';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { signInStrings } from '@/constants/strings/account';
import { useSignInForm } from '@/hooks/auth/useSignInForm';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { useAppSelector } from '@/stores/hooks';
import { selectHasSessionExpired } from '@/stores/sessionSlice';

/** Keeps the field's error and the button above the keyboard. */
const KEYBOARD_CLEARANCE = 132;

const METHOD_OPTIONS = (['email', 'phone'] as const).map((value) => ({
  value,
  label: signInStrings.methods[value],
}));

const INPUT_PROPS = {
  email: { icon: 'email-outline', inputMode: 'email', autoComplete: 'email' },
  phone: { icon: 'phone-outline', inputMode: 'tel', autoComplete: 'tel' },
} as const;

export function WelcomeScreen() {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg) + spacing.sm;
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const { form, method, changeMethod, isSmsAvailable, submit } = useSignInForm();
  const { errors, isSubmitting } = form.formState;

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <WelcomeHero />
      <Column gap="lg" style={[styles.panel, { paddingBottom }]}>
        <Text role="heading" variant="heading">
          {signInStrings.title}
        </Text>
        {hasSessionExpired && <Notice message={signInStrings.sessionExpired} />}
        {isSmsAvailable && (
          <SegmentedControl
            tone="surface"
            label={signInStrings.methodLabel}
            options={METHOD_OPTIONS}
            value={method}
            onChange={changeMethod}
          />
        )}
        <FormTextField
          key={method}
          {...INPUT_PROPS[method]}
          control={form.control}
          name={method}
          label={signInStrings.fieldLabels[method]}
          isLabelHidden
          placeholder={signInStrings.placeholders[method]}
          error={errors.root?.message}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
        <Button label={signInStrings.sendCode} loading={isSubmitting} onPress={submit} />
        <LegalConsent />
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  panel: {
    marginTop: -radius.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
