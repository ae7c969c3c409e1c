import type { TFunction } from 'i18next';
import { getApiFailure, isConnectivityError } from '../api/apiFailure';
import { getReportRefusal } from '../reports/reportRequests';

export function formatReportError(t: TFunction, error: unknown): string {
  const refusal = getReportRefusal(error);
  if (refusal) {
    return t(`reports.errors.${refusal}`);
  }
  switch (getApiFailure(error)?.code) {
    case undefined:
      return t('reports.errors.device');
    case 'unauthorized':
      return t('account.errors.unauthorized');
    case 'seat_inactive':
      return t('reports.errors.seat_inactive');
    default:
      return t(isConnectivityError(error) ? 'reports.errors.offline' : 'common.serverError');
  }
}
