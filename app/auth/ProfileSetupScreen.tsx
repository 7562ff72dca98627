import { SignOutButton } from '@/components/auth/SignOutButton';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { LicencePhotoField } from '@/components/profile/LicencePhotoField';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { Field, FormBody, Notice, Screen, TabHeader } from '@/components/ui';
import { licenceStrings, profileFormStrings } from '@/constants/strings/account';
import { useProfileSetup } from '@/hooks/profile/useProfileSetup';

export function ProfileSetupScreen() {
  const { form, drivingLicence, boatingLicence, licenceError, submit } = useProfileSetup();
  const { errors, isSubmitting } = form.formState;

  const header = (
    <TabHeader
      title={profileFormStrings.setupTitle}
      subtitle={profileFormStrings.setupSubtitle}
      right={<SignOutButton />}
    />
  );
  // The field with the error may have scrolled out of view by the time the button is pressed.
  const hasFieldError = Boolean(
    errors.fullName ?? errors.phone ?? errors.birthDate ?? licenceError,
  );
  const footer = (
    <SubmitFooter
      label={profileFormStrings.finishSetup}
      error={errors.root?.message ?? (hasFieldError ? profileFormStrings.checkFields : undefined)}
      isSubmitting={isSubmitting}
      onSubmit={submit}
    />
  );

  return (
    <Screen background="surface" header={header} footer={footer}>
      <FormBody>
        <Notice icon="shield-check-outline" message={profileFormStrings.setupReason} />
        <ProfileFields form={form} />
        <Field label={licenceStrings.names.driving}>
          <LicencePhotoField kind="driving" uploads={drivingLicence} error={licenceError} />
        </Field>
        <Field label={licenceStrings.optionalBoating}>
          <LicencePhotoField kind="boating" uploads={boatingLicence} />
        </Field>
      </FormBody>
    </Screen>
  );
}
