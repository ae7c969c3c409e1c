import type { Control } from 'react-hook-form';
import type { ReportDraft } from '../../services/reports/reportDrafts';

export interface ReportFieldProps {
  control: Control<ReportDraft>;
}
