import { fireEventAsync, screen } from '@testing-library/react-native';

const KEY_LABELS = { '.': 'Decimal point', '-': 'Change sign' };

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function toggleSwitch(name) {
  await fireEventAsync.press(await screen.findByRole('switch', { name }));
}

/** A tab has the role `tab` on Android and `button` on iOS. */
export async function openTab(name) {
  await fireEventAsync.press(await screen.findByRole(/^(tab|button)$/, { name }));
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Types `value` on the open keypad. */
export async function typeNumber(value) {
  for (const character of String(value)) {
    await pressButton(KEY_LABELS[character] ?? character);
  }
}

/** Opens the tile or row whose name starts with `label`, types `value` and confirms it. */
export async function enterNumber(label, value) {
  await pressButton(new RegExp(`^${label}`));
  await typeNumber(value);
  await pressButton('Done');
}

/** `values` maps tile labels to numbers in the current units. */
export async function enterReadings(values) {
  for (const [label, value] of Object.entries(values)) {
    await enterNumber(label, value);
  }
}

/** Goes from Measure setup to Result. */
export async function gradeReadings(values) {
  await pressButton('Start readings');
  await enterReadings(values);
  await pressButton('Grade');
  await screen.findByRole('button', { name: 'Readings and record' });
}
