import type { z } from 'zod';
import {
  type ChosenFault,
  chosenFaultSchema,
  type FaultRank,
  type LocatedFault,
  locateFault,
} from '../../../common/measurement/diagnosis';
import type { SystemType } from '../../../common/measurement/systemSetup';
import { readingSetSchema } from '../../../common/records/readingSet';

/** `other` needs chosenFaultText, and every other choice drops it. */
export const faultChoiceSchema = readingSetSchema
  .pick({ chosenFault: true, chosenFaultText: true })
  .refine(({ chosenFault, chosenFaultText }) => chosenFault !== 'other' || chosenFaultText !== '', {
    path: ['chosenFaultText'],
    error: 'chosenFaultText must not be empty when chosenFault is other',
  })
  .overwrite((choice) => (choice.chosenFault === 'other' ? choice : { ...choice, chosenFaultText: '' }));
export type FaultChoice = z.infer<typeof faultChoiceSchema>;

/** Returns every choice, with the ranked faults first. */
export function listFaultOptions(faultRanks: readonly FaultRank[]): ChosenFault[] {
  return [...new Set([...faultRanks.map(({ faultCode }) => faultCode), ...chosenFaultSchema.options])];
}

/** Replaces an evaporator or condenser airflow fault with its indoor or outdoor one. */
export function locateChosenFault(
  fault: ChosenFault,
  systemType: SystemType,
): LocatedFault | 'no_fault' | 'other' {
  return fault === 'no_fault' || fault === 'other' ? fault : locateFault(fault, systemType);
}
