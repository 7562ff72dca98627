import { BlockedUsersScreen } from '@/app/privacy/BlockedUsersScreen';
import { DeleteDataScreen } from '@/app/privacy/DeleteDataScreen';
import { DownloadDataScreen } from '@/app/privacy/DownloadDataScreen';
import { ReportScreen } from '@/app/privacy/ReportScreen';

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

export const privacyScreens = (
  <Stack.Group>
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
    <Stack.Screen name="DownloadData" component={DownloadDataScreen} />
    <Stack.Screen name="Report" component={ReportScreen} initialParams={{}} />
  </Stack.Group>
);
