import type { TFunction } from 'i18next';
import { getApiFailure, isConnectivityError } from '../api/apiFailure';

/** Describes the failure of a sign-in, a sign-out or a request to leave the company. */
export function formatAccountError(t: TFunction, error: unknown): string {
  const failure = getApiFailure(error);
  switch (failure?.code) {
    case undefined:
      return t('account.errors.storage');
    case 'invalid_code':
    case 'locked_out':
    case 'membership_ended':
    case 'unauthorized':
      return t(`account.errors.${failure.code}`);
    case 'rate_limited':
      return t('account.errors.rate_limited', { minutes: Math.ceil((failure.retryAfterSeconds || 1) / 60) });
    default:
      return t(isConnectivityError(error) ? 'account.errors.offline' : 'common.serverError');
  }
}
