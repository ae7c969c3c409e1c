import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import type { DigitKey, EntryKey } from '../../services/measurement/numberEntry';
import type { ButtonAction } from './Button';
import { Column } from './Column';
import { Icon } from './Icon';
import { KeypadKey } from './KeypadKey';
import { Text } from './Text';

const DIGIT_ROWS: DigitKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  onKeyPress: (key: EntryKey) => void;
  /** The tall key: Next or Done. */
  action: ButtonAction;
}

/** The app's own number pad. The iOS system keypads have no minus key. */
export function Keypad({ onKeyPress, action }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { units } = useUnitFormatter();

  function pressKey(key: EntryKey): void {
    haptics.playKeyPress();
    onKeyPress(key);
  }

  function renderDigitKey(digit: DigitKey): ReactElement {
    return (
      <KeypadKey key={digit} label={digit} columnSpan={digit === '0' ? 2 : 1} onPress={() => pressKey(digit)}>
        <Text size="value" weight="semibold">
          {digit}
        </Text>
      </KeypadKey>
    );
  }

  return (
    <View style={[styles.row, styles.keypad]}>
      <Column flex={3}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} style={styles.row}>
            {digits.map(renderDigitKey)}
          </View>
        ))}
        <View style={styles.row}>
          {renderDigitKey('0')}
          <KeypadKey label={t('keypad.decimal')} columnSpan={1} onPress={() => pressKey('decimal')}>
            <Text size="value" weight="semibold">
              {units.decimalSeparator}
            </Text>
          </KeypadKey>
        </View>
      </Column>
      <Column flex={1}>
        <KeypadKey label={t('keypad.backspace')} onPress={() => pressKey('backspace')}>
          <Icon name="backspace-outline" color="text" />
        </KeypadKey>
        <KeypadKey label={t('keypad.sign')} onPress={() => pressKey('sign')}>
          <Text size="value" weight="semibold">
            +/−
          </Text>
        </KeypadKey>
        <KeypadKey label={action.label} rowSpan={2} color="primary" onPress={action.onPress}>
          <Text size="subtitle" weight="semibold" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
            {action.label}
          </Text>
        </KeypadKey>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  keypad: { marginHorizontal: -SPACING.xs },
});
