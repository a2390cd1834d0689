import type { Day, RotaRows } from '@crewlark/core';
import type { Http } from './http';

export const fetchRota = async (http: Http, day: Day): Promise<RotaRows> =>
  (await http.get<RotaRows>(`/rota/${day}`)).data;
