import type { ReactElement, ReactNode } from 'react';
import { CORNER_RADIUS, SPACING } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Column } from './Column';

/** The dark panel for a screen's main values. Its text uses the readout colours. */
export function ReadoutPanel({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();

  return (
    <Column
      gap="sm"
      style={{ padding: SPACING.lg, borderRadius: CORNER_RADIUS, backgroundColor: colors.readoutBackground }}
    >
      {children}
    </Column>
  );
}
