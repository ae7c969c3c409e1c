import { useMemo } from 'react';
import type { Evaluation } from '../../../common/measurement/evaluation';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import { evaluateReadingSet } from '../../services/grading/evaluateReadingSet';
import { createCoilInput } from '../../services/measurement/createCoilInput';
import { selectCoilSamples, selectIsSteadyState } from '../../services/measurement/selectors';
import { useMeasurement } from './useMeasurement';

/** Evaluates the current samples of one coil. The result is not saved, so its readings need no ids. */
export function useLiveEvaluation(setup: SystemSetup, coilIndex: number): Evaluation {
  const samples = useMeasurement((state) => selectCoilSamples(state, coilIndex));
  const isSteadyState = useMeasurement((state) => selectIsSteadyState(state, coilIndex));
  return useMemo(
    () => evaluateReadingSet(createCoilInput(setup, samples, isSteadyState, () => '')),
    [setup, samples, isSteadyState],
  );
}
