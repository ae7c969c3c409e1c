import type { ReactElement, ReactNode } from 'react';
import { SPACING } from '../../../common/theme';
import { Column } from './Column';
import { Text } from './Text';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" style={{ marginTop: SPACING.xs }}>
      <Text role="heading" size="caption" weight="semibold" color="textSecondary">
        {title}
      </Text>
      {children}
    </Column>
  );
}
