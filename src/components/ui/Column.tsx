import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from '../../../common/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  flex?: number;
}

export function Column({ gap, flex, style, ...viewProps }: ColumnProps): ReactElement {
  return <View style={[{ gap: gap && SPACING[gap], flex }, style]} {...viewProps} />;
}
