import type { ReactElement } from 'react';
import type { SourcedValue } from '../../../../common/reports/snapshot';
import { StatusLine } from '../../ui/StatusLine';

export function SourceLine({ source, isValidated }: SourcedValue): ReactElement | null {
  return source ? (
    <StatusLine text={source} icon={isValidated ? 'check-circle' : undefined} iconColor="success" />
  ) : null;
}
