import { useNavigation } from '@react-navigation/native';

import { useAndroidBack } from '@/hooks/useAndroidBack';

import type { TabParamList } from './types';

/** While it is mounted and the tabs are on top, Android's back button opens the tab `name`. */
export function BackToTab({ name }: { name: keyof TabParamList }) {
  const navigation = useNavigation();
  useAndroidBack(true, () => navigation.navigate('Tabs', { screen: name }));
  return null;
}
