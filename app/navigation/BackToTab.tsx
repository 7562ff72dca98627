import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { TabParamList } from './types';

/** While it is mounted and the tabs are on top, Android's back button opens the tab `name`. */
export function BackToTab({ name }: { name: keyof TabParamList }) {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        navigation.navigate('Tabs', { screen: name });
        return true;
      });
      return () => subscription.remove();
    }, [name, navigation]),
  );

  return null;
}
