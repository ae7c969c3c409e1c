import type { TFunction } from 'i18next';
import { SHARE_CODE_LENGTH } from '../../../common/api/shares';
import { SHARE_FORM_PATH } from '../../../common/sharing/links';
import { isCodeError } from '../../../common/sharing/viewerText';
import { getApiFailure, isConnectivityError } from '../api/apiFailure';

/** "K7M 4XQ" */
export function formatShareCode(code: string): string {
  const groupLength = SHARE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}

/** "api.example.com/s" */
export function formatCodeFormAddress(shareLink: string): string {
  return new URL(shareLink).host + SHARE_FORM_PATH;
}

export function formatSharingError(t: TFunction, error: unknown): string {
  return t(isConnectivityError(error) ? 'sharing.errors.offline' : 'common.serverError');
}

export function formatCodeLookupError(t: TFunction, error: unknown): string {
  const errorCode = getApiFailure(error)?.code;
  return errorCode && isCodeError(errorCode)
    ? t(`sharing.viewer.codeErrors.${errorCode}`)
    : formatSharingError(t, error);
}
