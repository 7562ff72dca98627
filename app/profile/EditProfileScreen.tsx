import type { RootScreenProps } from '@/app/navigation/types';
import { DiscardChangesGuard } from '@/components/form/DiscardChangesGuard';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { AvatarEditor } from '@/components/profile/AvatarEditor';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { BackHeader, FormBody, Notice, Screen, Text } from '@/components/ui';
import { profileFormStrings } from '@/constants/strings/account';
import { useSubmitSuccess } from '@/hooks/form/useSubmitSuccess';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const user = useCurrentUser();
  const { form, saveProfile } = useProfileForm();
  const { dirtyFields, errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const needsNewReview = user.verified && Boolean(dirtyFields.fullName || dirtyFields.birthDate);

  useSubmitSuccess(isSubmitSuccessful, profileFormStrings.saved, navigation.goBack);

  const footer = (
    <SubmitFooter
      label={profileFormStrings.save}
      error={errors.root?.message}
      isSubmitting={isSubmitting}
      onSubmit={form.handleSubmit(saveProfile)}
    />
  );

  return (
    <Screen
      background="surface"
      header={<BackHeader title={profileFormStrings.editTitle} />}
      footer={footer}
    >
      <FormBody>
        <AvatarEditor />
        <ProfileFields form={form} />
        {needsNewReview && <Notice message={profileFormStrings.identityChange} />}
        <Text variant="small" color="textSecondary">
          {profileFormStrings.signsInWith(user.email ?? user.signInPhone ?? '')}
        </Text>
      </FormBody>
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
