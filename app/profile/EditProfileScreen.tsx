import { useEffect } from 'react';
import { toast } from 'sonner-native';

import type { RootScreenProps } from '@/app/navigation/types';
import { DiscardChangesGuard } from '@/components/form/DiscardChangesGuard';
import { AvatarEditor } from '@/components/profile/AvatarEditor';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { BackHeader, Button, FieldError, FormBody, Notice, Screen, Text } from '@/components/ui';
import { profileFormStrings } from '@/constants/strings/account';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useProfileForm } from '@/hooks/useProfileForm';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const user = useCurrentUser();
  const { form, saveProfile } = useProfileForm();
  const { dirtyFields, errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const needsNewReview = user.verified && Boolean(dirtyFields.fullName || dirtyFields.birthDate);

  // Leaves in an effect, because the guard lets go only after it has rendered without changes.
  useEffect(() => {
    if (!isSubmitSuccessful) return;
    toast.success(profileFormStrings.saved);
    navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  const submit = form.handleSubmit(saveProfile);
  const footer = (
    <>
      <FieldError message={errors.root?.message} />
      <Button label={profileFormStrings.save} loading={isSubmitting} onPress={() => submit()} />
    </>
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
