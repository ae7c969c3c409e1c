import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { CurrentMember, VerifyResponse } from '../../common/api/auth';
import { describeIssues } from '../../common/api/describeIssues';
import { HTTP_STATUS_BY_ERROR_CODE } from '../../common/api/errors';
import { getPushCursor } from '../../common/sync/getPushCursor';
import { MAX_PUSH_BODY_BYTES } from '../../common/sync/limits';
import { pullQuerySchema } from '../../common/sync/pull';
import { pushRequestSchema, type PushResponse } from '../../common/sync/push';
import { ApiError } from '../../server/src/http/ApiError';
import { requireCurrentEpoch, requireSupportedSchemaVersion } from '../../server/src/sync/preconditions';
import { FakeCompanyStore } from './FakeCompanyStore';

interface FakeSession {
  member: CurrentMember;
  store: FakeCompanyStore;
  hasEnded: boolean;
}

type MemberFields = Partial<Omit<CurrentMember, 'userId' | 'companyId'>>;

function parseInput<TInput>(schema: z.ZodType<TInput>, input: unknown): TInput {
  const { data, error } = schema.safeParse(input);
  if (error) {
    throw new ApiError('invalid_request', describeIssues(error));
  }
  return data;
}

function handlePush({ member, store }: FakeSession, body: string): PushResponse {
  if (Buffer.byteLength(body) > MAX_PUSH_BODY_BYTES) {
    throw new ApiError('payload_too_large', `body: the limit is ${MAX_PUSH_BODY_BYTES} bytes`);
  }
  const request = parseInput(pushRequestSchema, JSON.parse(body));
  requireSupportedSchemaVersion(request.schemaVersion);
  const version = requireCurrentEpoch(request.cursor, store.counter);
  const counterBeforePush = { ...store.counter };
  const results = store.push(member, request);
  return { results, cursor: getPushCursor(version, counterBeforePush, results) };
}

/** An in-memory stand-in for POST /sync/push, GET /sync/pull and GET /auth/member. It needs no PostgreSQL. */
export class FakeSyncServer {
  private readonly storesByCompanyName = new Map<string, FakeCompanyStore>();
  private readonly sessionsByToken = new Map<string, FakeSession>();

  /** Pass this where the app takes `fetch`. The host of the URL is ignored. */
  readonly fetch = async (url: string | URL, init: RequestInit = {}): Promise<Response> => {
    try {
      return Response.json(await this.handleRequest(new URL(url), init));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const { code, message } = error;
      return Response.json({ code, message }, { status: HTTP_STATUS_BY_ERROR_CODE[code] });
    }
  };

  /** Returns a signed-in member. Members with the same `companyName` share a company. */
  addMember({ companyName = 'Test Heating & Air', ...fields }: MemberFields = {}): VerifyResponse {
    const store = this.storesByCompanyName.get(companyName) ?? this.createCompany(companyName);
    const userId = randomUUID();
    const defaults = {
      email: `${userId}@shop.example`,
      name: 'Sam Rivera',
      role: 'tech',
      seatActive: true,
    } as const;
    const member = { ...defaults, ...fields, userId, companyId: store.companyId, companyName };
    const token = randomUUID();
    this.saveSession(token, { member, store, hasEnded: false });
    return { token, member };
  }

  updateMember(token: string, changes: Pick<MemberFields, 'name' | 'role' | 'seatActive'>): void {
    const session = this.getSession(token);
    this.saveSession(token, { ...session, member: { ...session.member, ...changes } });
  }

  removeMember(token: string): void {
    this.saveSession(token, { ...this.getSession(token), hasEnded: true });
  }

  /** Discards every pushed record and starts a new epoch. */
  restoreEmptyBackup(): void {
    this.storesByCompanyName.forEach((store) => store.restoreEmptyBackup());
  }

  private createCompany(name: string): FakeCompanyStore {
    const store = new FakeCompanyStore();
    store.saveServerRecord('company', { id: store.companyId, name, logoUrl: null, deleted: false });
    this.storesByCompanyName.set(name, store);
    return store;
  }

  private getSession(token: string): FakeSession {
    const session = this.sessionsByToken.get(token);
    if (!session) {
      throw new ApiError('unauthorized', 'The bearer token is unknown');
    }
    return session;
  }

  private saveSession(token: string, session: FakeSession): void {
    const { userId, name, role, seatActive } = session.member;
    session.store.saveServerRecord('member', {
      id: userId,
      name,
      role,
      seatActive,
      deleted: session.hasEnded,
    });
    this.sessionsByToken.set(token, session);
  }

  private async handleRequest(url: URL, { method = 'GET', headers, body }: RequestInit): Promise<object> {
    const session = this.getSession(new Headers(headers).get('authorization')?.replace('Bearer ', '') ?? '');
    const route = `${method} ${url.pathname}`;
    if (session.hasEnded) {
      throw new ApiError('membership_ended', 'The member was removed');
    }
    if (route === 'GET /auth/member') {
      return session.member;
    }
    if (!session.member.seatActive) {
      throw new ApiError('seat_inactive', 'The seat is inactive');
    }
    if (route === 'POST /sync/push') {
      return handlePush(session, await new Response(body).text());
    }
    if (route === 'GET /sync/pull') {
      const { since = null, limit } = parseInput(pullQuerySchema, Object.fromEntries(url.searchParams));
      return session.store.pull(requireCurrentEpoch(since, session.store.counter), limit);
    }
    throw new ApiError('not_found', `The stand-in has no route ${route}`);
  }
}
