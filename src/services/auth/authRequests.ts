import { z } from 'zod';
import {
  currentMemberSchema,
  verifyResponseSchema,
  type CodeRequest,
  type CurrentMember,
  type VerifyRequest,
  type VerifyResponse,
} from '../../../common/api/auth';
import type { ApiClient } from '../api/apiClient';

const emptyResponseSchema = z.object({});

export async function requestSignInCode(api: ApiClient, request: CodeRequest): Promise<void> {
  await api.requestJson('POST /auth/code', emptyResponseSchema, { json: request });
}

export function verifySignInCode(api: ApiClient, request: VerifyRequest): Promise<VerifyResponse> {
  return api.requestJson('POST /auth/verify', verifyResponseSchema, { json: request });
}

export function fetchCurrentMember(api: ApiClient): Promise<CurrentMember> {
  return api.requestJson('GET /auth/member', currentMemberSchema);
}

export async function revokeToken(api: ApiClient): Promise<void> {
  await api.requestJson('POST /auth/sign-out', emptyResponseSchema);
}

export async function endMembership(api: ApiClient): Promise<void> {
  await api.requestJson('POST /auth/leave', emptyResponseSchema);
}
