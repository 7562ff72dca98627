import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/types';
import { CodeInput } from '@/components/auth/CodeInput';
import {
  BackHeader,
  Button,
  Column,
  FieldError,
  FormBody,
  IconCircle,
  Screen,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { signInStrings } from '@/constants/strings/account';
import { useCodeVerification } from '@/hooks/auth/useCodeVerification';

export function VerifyCodeScreen({ route }: RootScreenProps<'VerifyCode'>) {
  const { resendAfterSeconds, ...address } = route.params;
  const { form, changeCode, submit, resendCode, isResending, secondsUntilResend } =
    useCodeVerification(address, resendAfterSeconds);
  const code = useWatch({ control: form.control, name: 'code' });
  const { errors, isSubmitting } = form.formState;

  return (
    <Screen
      background="surface"
      header={<BackHeader title={signInStrings.verifyTitle} />}
      footer={
        <Button label={signInStrings.verify} loading={isSubmitting} onPress={() => submit()} />
      }
    >
      <FormBody>
        <Column gap="sm" style={styles.introduction}>
          <IconCircle icon={address.email ? 'email-outline' : 'message-text-outline'} size={64} />
          <Text role="heading" variant="heading" align="center">
            {signInStrings.verifyHeadings[address.email ? 'email' : 'phone']}
          </Text>
          <Column gap="none" style={styles.recipient}>
            <Text color="textSecondary" align="center">
              {signInStrings.codeSentTo}
            </Text>
            <Text variant="bodyStrong" align="center">
              {address.email ?? address.phone}
            </Text>
          </Column>
        </Column>
        <CodeInput value={code} onChange={changeCode} hasError={errors.code !== undefined} />
        <FieldError message={errors.code?.message ?? errors.root?.message} />
        <Column gap="xs">
          <Text variant="small" color="textSecondary" align="center">
            {signInStrings.codeLifetime}
          </Text>
          {secondsUntilResend > 0 ? (
            <Text variant="small" color="textSecondary" align="center">
              {signInStrings.resendCountdown(secondsUntilResend)}
            </Text>
          ) : (
            <Button
              variant="text"
              size="small"
              label={signInStrings.resend}
              loading={isResending}
              onPress={resendCode}
            />
          )}
        </Column>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingVertical: spacing.sm },
  recipient: { alignSelf: 'stretch' },
});
