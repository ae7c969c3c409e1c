import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FaultRank } from '../../../common/measurement/diagnosis';
import type { SystemType } from '../../../common/measurement/systemSetup';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { formatEvidence } from '../../services/i18n/formatDiagnosis';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const EVIDENCE_ICONS = {
  supporting: { name: 'plus-circle', color: 'primary' },
  opposing: { name: 'minus-circle-outline', color: 'textSecondary' },
} as const;

interface EvidenceListProps {
  faultRank: FaultRank;
  systemType: SystemType;
}

export function EvidenceList({ faultRank, systemType }: EvidenceListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const { forEvidence, againstEvidence } = faultRank;

  return (
    <>
      {forEvidence.map((evidence) => (
        <EvidenceLine
          key={evidence.code}
          direction="supporting"
          text={formatEvidence(t, formatter, evidence, systemType)}
        />
      ))}
      {againstEvidence.map((evidence) => (
        <EvidenceLine
          key={evidence.code}
          direction="opposing"
          text={formatEvidence(t, formatter, evidence, systemType)}
        />
      ))}
      {againstEvidence.length === 0 && (
        <EvidenceLine direction="opposing" text={t('result.faults.noOpposingEvidence')} />
      )}
    </>
  );
}

interface EvidenceLineProps {
  direction: keyof typeof EVIDENCE_ICONS;
  text: string;
}

function EvidenceLine({ direction, text }: EvidenceLineProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row align="flex-start">
      <Icon size={20} {...EVIDENCE_ICONS[direction]} />
      <Text aria-label={t(`result.faults.${direction}`, { evidence: text })}>{text}</Text>
    </Row>
  );
}
