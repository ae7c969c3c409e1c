import type { TFunction } from 'i18next';
import type { UnitFormatter } from '../../../../common/units/formatter';

/** The language and units that a report is written in. */
export interface ReportLocale {
  t: TFunction;
  formatter: UnitFormatter;
}
