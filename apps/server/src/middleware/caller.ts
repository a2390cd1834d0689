import type { Request } from 'express';
import type { Runtime } from '../runtime';
import {
  type Caller,
  identifyMember,
  identifyUser,
  type SignedInUser,
} from '../services/accounts/identify';

const bearerToken = (request: Request): string =>
  /^bearer +(.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';

/** Who sent the request. Throws 401 unless their sign-in still stands. */
export const userOf = (runtime: Runtime, request: Request): Promise<SignedInUser> =>
  identifyUser(runtime, bearerToken(request));

/** The active member who sent the request. Throws 401 or 403 if there is none. */
export const callerOf = (runtime: Runtime, request: Request): Promise<Caller> =>
  identifyMember(runtime, bearerToken(request), request.get('X-Workspace-Id'));
