import type { MeasurementSetup } from '../../services/measurement/measurementDraft';

export interface SetupFieldProps {
  setup: MeasurementSetup;
  onChange: (changes: Partial<MeasurementSetup>) => void;
}
