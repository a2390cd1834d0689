import type { Language, TimeZoneInfo } from '@crewlark/core';
import { fetchTimeZones } from '@/services/accounts';
import { remote } from '../replica/remote';

export const { useTimeZonesQuery } = remote.injectEndpoints({
  endpoints: (build) => ({
    timeZones: build.query<TimeZoneInfo[], Language>({
      query: (language) => (http) => fetchTimeZones(http, language),
    }),
  }),
});
