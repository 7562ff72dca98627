import { LegalScreen } from '@/app/auth/LegalScreen';
import { ProfileSetupScreen } from '@/app/auth/ProfileSetupScreen';
import { VerifyCodeScreen } from '@/app/auth/VerifyCodeScreen';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import type { LegalDocumentName } from '@/constants/strings/legal';
import type { SignInAddress } from '@/services/api/generated';

import { Stack } from './stack';
import type { LinkPaths } from './types';

export type AuthParamList = {
  Welcome: undefined;
  VerifyCode: SignInAddress & { resendAfterSeconds: number };
  ProfileSetup: undefined;
  Legal: { document: LegalDocumentName };
};

export const authLinks: LinkPaths<AuthParamList> = {
  Welcome: 'welcome',
  ProfileSetup: 'profile-setup',
  Legal: 'legal/:document(terms|privacy)',
};

export const signInScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
  </Stack.Group>
);

export const profileSetupScreens = (
  <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
);

export const legalScreens = <Stack.Screen name="Legal" component={LegalScreen} />;
