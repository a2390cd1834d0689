import {
  MINUTE,
  type ReportEventPage,
  type ReportFile,
  type ReportFileOptions,
  type ReportFilter,
  type ReportRange,
  type ReportSummary,
} from '@crewlark/core';
import type { Http } from './http';

export const fetchReportSummary = async (http: Http, params: ReportRange): Promise<ReportSummary> =>
  (await http.get<ReportSummary>('/reports/summary', { params })).data;

export const fetchReportEvents = async (
  http: Http,
  params: ReportFilter & { page: number },
): Promise<ReportEventPage> =>
  (await http.get<ReportEventPage>('/reports/events', { params })).data;

/** Returns bytes, because decoding the response as text would drop its byte order mark. */
export async function fetchReportFile(
  http: Http,
  file: ReportFile,
  params: ReportFileOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data, headers } = await http.get<ArrayBuffer>(`/reports/${file}.csv`, {
    params,
    responseType: 'arraybuffer',
    timeout: 2 * MINUTE,
  });
  // A captive portal responds 200 with HTML.
  const contentType = String(headers['content-type']);
  if (!contentType.startsWith('text/csv')) {
    throw new Error(`Expected Content-Type text/csv, received ${contentType}.`);
  }
  return new Uint8Array(data);
}
