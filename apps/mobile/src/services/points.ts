import type { PointsEntry, StatementQuery, StatementResponse } from '@crewlark/core';
import type { Http } from './http';

export const fetchStatement = async (http: Http, params: StatementQuery): Promise<PointsEntry[]> =>
  (await http.get<StatementResponse>('/points', { params })).data.entries;
