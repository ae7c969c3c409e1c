import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { createFakeCamera, type FakeCamera } from './fakeCamera';

export function createBrowserCamera(): FakeCamera {
  return createFakeCamera((uri) => <Image source={uri} style={StyleSheet.absoluteFill} />);
}
