import { EditProfileScreen } from '@/app/profile/EditProfileScreen';
import { LicencesScreen } from '@/app/profile/LicencesScreen';

import { Stack } from './stack';
import type { LinkPaths } from './types';

export type AccountParamList = {
  EditProfile: undefined;
  Licences: undefined;
};

export const accountLinks: LinkPaths<AccountParamList> = {
  EditProfile: 'profile/edit',
  Licences: 'licences',
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
  </Stack.Group>
);
