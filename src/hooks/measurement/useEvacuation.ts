import type { Sample } from '../../../common/measurement/reading';
import { selectSample } from '../../services/measurement/selectors';
import { INITIAL_EVACUATION, type Evacuation } from '../../services/vacuum/evacuation';
import { VACUUM_ADDRESS } from '../../services/vacuum/vacuumRecorder';
import { useMeasurement } from './useMeasurement';

export function useEvacuation(): { evacuation: Evacuation; sample: Sample | undefined } {
  return useMeasurement((state) => ({
    evacuation: state.draft?.evacuation ?? INITIAL_EVACUATION,
    sample: selectSample(state, VACUUM_ADDRESS),
  }));
}
