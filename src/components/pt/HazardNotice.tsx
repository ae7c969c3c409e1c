import type { ReactElement } from 'react';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { findRefrigerant } from '../../services/refrigerants/refrigerants';
import { ListGroup } from '../ui/ListGroup';
import { FactsSheet } from './FactsSheet';
import { SafetyClassRow } from './SafetyClassRow';

/** Names the hazard of a flammable or toxic refrigerant, and opens its facts. */
export function HazardNotice({ setup }: { setup: SystemSetup }): ReactElement | null {
  const facts = useDisclosure();
  const refrigerant = findRefrigerant(setup.refrigerantId);

  if (!refrigerant || refrigerant.safetyClass === 'A1') {
    return null;
  }
  return (
    <ListGroup>
      <SafetyClassRow refrigerant={refrigerant} onPress={facts.open} />
      {facts.isOpen && (
        <FactsSheet refrigerant={refrigerant} elevationM={setup.elevationM} onClose={facts.close} />
      )}
    </ListGroup>
  );
}
