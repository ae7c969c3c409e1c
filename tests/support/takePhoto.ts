import { screen } from '@testing-library/react-native';
import { pressButton } from './userActions';

/** Adds one photo with the camera, from a screen that has a photos section. */
export async function takePhoto() {
  await pressButton(/^Add photos/);
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressButton('Take photo');
  await screen.findByText('1 photo added');
  await pressButton('Done');
}
