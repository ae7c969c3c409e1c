import type { ReactElement } from 'react';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import { useLiveEvaluation } from '../../hooks/measurement/useLiveEvaluation';
import { DryIceBanner } from './DryIceBanner';

interface LiveDryIceWarningProps {
  setup: SystemSetup;
  coilIndex: number;
}

export function LiveDryIceWarning({ setup, coilIndex }: LiveDryIceWarningProps): ReactElement | null {
  const { warnings } = useLiveEvaluation(setup, coilIndex);

  if (!warnings.includes('dry_ice')) {
    return null;
  }
  return <DryIceBanner refrigerantId={setup.refrigerantId} elevationM={setup.elevationM} />;
}
