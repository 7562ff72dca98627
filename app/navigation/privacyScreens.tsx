import { Stack } from './stack';
import type { LinkPaths } from './types';

export type PrivacyParamList = {
  DeleteData: undefined;
  DownloadData: undefined;
  Report: { userId?: string; listingId?: string };
  BlockedUsers: undefined;
};

export const privacyLinks: LinkPaths<PrivacyParamList> = {
  DeleteData: 'delete-data',
  DownloadData: 'profile/download-data',
  Report: 'report',
  BlockedUsers: 'profile/blocked',
};

export const privacyScreens = <Stack.Group>{null}</Stack.Group>;
