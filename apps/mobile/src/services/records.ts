import type { Family, OlderRecords, OlderRequests, OlderSearch, RecordKey } from '@crewlark/core';
import type { Http } from './http';

export const fetchFamily = async (http: Http, { entity, id }: RecordKey): Promise<Family> =>
  (await http.get<Family>(`/records/${entity}/${id}`)).data;

export const searchRecords = async (
  http: Http,
  params: OlderSearch & { page: number },
): Promise<OlderRecords> => (await http.get<OlderRecords>('/records/search', { params })).data;

export const findClients = async (http: Http, q: string): Promise<OlderRequests> =>
  (await http.get<OlderRequests>('/records/clients', { params: { q } })).data;

export const fetchClientHistory = async (http: Http, name: string): Promise<OlderRequests> =>
  (await http.get<OlderRequests>('/records/client', { params: { name } })).data;
