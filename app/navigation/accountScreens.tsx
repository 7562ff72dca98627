import { Stack } from './stack';
import type { LinkPaths } from './types';

export type AccountParamList = {
  EditProfile: undefined;
  Licences: undefined;
};

export const accountLinks: LinkPaths<AccountParamList> = {
  EditProfile: 'profile/edit',
  Licences: 'profile/licences',
};

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
