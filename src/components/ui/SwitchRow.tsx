import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because the platform switch is too small for a gloved hand. */
export function SwitchRow({ title, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      description={description}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={isOn}
            trackColor={{ true: colors.primary, false: colors.border }}
            thumbColor={colors.readoutText}
          />
        </View>
      }
    />
  );
}
