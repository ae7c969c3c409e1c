import type { ReactElement } from 'react';
import { findRefrigerant } from '../../services/refrigerants/refrigerants';
import { Badge } from '../ui/Badge';

export function SafetyClassBadge({ refrigerantId }: { refrigerantId: string }): ReactElement | null {
  const safetyClass = findRefrigerant(refrigerantId)?.safetyClass;

  switch (safetyClass) {
    case undefined:
      return null;
    case 'A1':
      return <Badge tone="primary" label={safetyClass} />;
    case 'A2L':
      return <Badge tone="warning" icon="fire" label={safetyClass} />;
    case 'A3':
      return <Badge tone="danger" icon="fire" label={safetyClass} />;
    case 'B1':
    case 'B2L':
      return <Badge tone="danger" icon="skull-crossbones" label={safetyClass} />;
  }
}
