import { LicencePhotoField } from '@/components/profile/LicencePhotoField';
import { ProfileFields } from '@/components/profile/ProfileFields';
import {
  Button,
  Field,
  FieldError,
  FormBody,
  IconButton,
  Notice,
  Screen,
  TabHeader,
} from '@/components/ui';
import { licenceStrings, profileFormStrings, profileStrings } from '@/constants/strings/account';
import { useProfileSetup } from '@/hooks/useProfileSetup';
import { useAppDispatch } from '@/stores/hooks';
import { signOut } from '@/stores/sessionActions';

export function ProfileSetupScreen() {
  const dispatch = useAppDispatch();
  const { form, drivingLicence, boatingLicence, licenceError, submit } = useProfileSetup();
  const { errors, isSubmitting } = form.formState;

  const header = (
    <TabHeader
      title={profileFormStrings.setupTitle}
      subtitle={profileFormStrings.setupSubtitle}
      right={
        <IconButton
          icon="logout"
          variant="header"
          label={profileStrings.signOut}
          onPress={() => dispatch(signOut())}
        />
      }
    />
  );
  // The field with the error may have scrolled out of view by the time the button is pressed.
  const hasFieldError = Boolean(
    errors.fullName ?? errors.phone ?? errors.birthDate ?? licenceError,
  );
  const footer = (
    <>
      <FieldError
        message={
          errors.root?.message ?? (hasFieldError ? profileFormStrings.checkFields : undefined)
        }
      />
      <Button
        haptic
        label={profileFormStrings.finishSetup}
        loading={isSubmitting}
        onPress={() => submit()}
      />
    </>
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
