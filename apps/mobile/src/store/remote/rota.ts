import type { Day, RotaRows } from '@crewlark/core';
import { fetchRota } from '@/services/rota';
import { remote } from '../replica/remote';

export const { useRotaQuery } = remote.injectEndpoints({
  endpoints: (build) => ({
    rota: build.query<RotaRows, Day>({ query: (day) => (http) => fetchRota(http, day) }),
  }),
});
