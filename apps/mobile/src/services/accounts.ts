import type {
  Account,
  Capabilities,
  Contact,
  CreateWorkspaceBody,
  Invite,
  Joined,
  JoinWorkspaceBody,
  Language,
  TimeZoneInfo,
  Tokens,
} from '@crewlark/core';
import type { Http } from './http';

export const fetchCapabilities = async (http: Http): Promise<Capabilities> =>
  (await http.get<Capabilities>('/capabilities')).data;

export const requestCode = (http: Http, body: Contact & { language: Language }): Promise<void> =>
  http.post('/auth/request-code', body);

export const verifyCode = async (
  http: Http,
  body: Contact & { code: string },
): Promise<Tokens & Account> => (await http.post<Tokens & Account>('/auth/verify-code', body)).data;

export const refreshTokens = async (http: Http, refreshToken: string): Promise<Tokens> =>
  (await http.post<Tokens>('/auth/refresh', { refreshToken })).data;

export const signOut = (http: Http, everywhere: boolean): Promise<void> =>
  http.post('/auth/sign-out', { everywhere });

export const fetchAccount = async (http: Http): Promise<Account> =>
  (await http.get<Account>('/me')).data;

export const deleteAccount = (http: Http): Promise<void> => http.delete('/me');

export const createWorkspace = async (http: Http, body: CreateWorkspaceBody): Promise<Joined> =>
  (await http.post<Joined>('/workspaces', body)).data;

export const joinWorkspace = async (http: Http, body: JoinWorkspaceBody): Promise<Joined> =>
  (await http.post<Joined>('/workspaces/join', body)).data;

export const deleteWorkspace = (http: Http, id: string): Promise<void> =>
  http.delete(`/workspaces/${id}`);

export const createInvite = (http: Http, role: Invite['role']): Promise<void> =>
  http.post('/invites', { role });

export const fetchTimeZones = async (http: Http, language: Language): Promise<TimeZoneInfo[]> =>
  (await http.get<{ timeZones: TimeZoneInfo[] }>('/time-zones', { params: { language } })).data
    .timeZones;
