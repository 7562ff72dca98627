import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Defines the test under the Android preset only. */
export function testOnAndroid(name: string, run: () => Promise<void>): void {
  if (Platform.OS === 'android') test(name, run);
}

export async function pressAndroidBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
