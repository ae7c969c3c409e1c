import type { Tone } from '../theme';
import type { MeasurementGrade } from './grade';

export const GRADE_TONES: Record<MeasurementGrade, Tone> = {
  low: 'danger',
  slightly_low: 'warning',
  on_target: 'success',
  slightly_high: 'warning',
  high: 'danger',
};
