import { Readable } from 'node:stream';
import type { ReportFile, ReportFileOptions } from '@crewlark/core';
import { type Options, stringify } from 'csv-stringify';
import {
  findPointsExportRows,
  findShiftExportRows,
  findTaskExportRows,
} from '../../db/reports/exportRows';
import type { Runtime } from '../../runtime';
import type { Caller } from '../accounts/identify';
import { type CsvColumn, getPointsColumns, getShiftColumns, getTaskColumns } from './csvColumns';
import { csvLabels } from './csvLabels';
import { resolveReportScope } from './scope';

const dialects = {
  point: { delimiter: ',', numberLocale: 'en' },
  comma: { delimiter: ';', numberLocale: 'es' },
};

function getExcelOptions({ decimal }: ReportFileOptions): Options {
  const { delimiter, numberLocale } = dialects[decimal];
  const numberFormat = new Intl.NumberFormat(numberLocale, {
    useGrouping: false,
    maximumFractionDigits: 4,
  });
  return {
    // Excel decodes a file as UTF-8 only if it starts with a byte order mark.
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { number: (value) => numberFormat.format(value) },
  };
}

function streamCsv<Row>(
  rows: Row[],
  columns: CsvColumn<Row>[],
  options: ReportFileOptions,
): Readable {
  function* generateRecords(): Generator<unknown[]> {
    yield columns.map(([header]) => header);
    for (const row of rows) yield columns.map(([, getValue]) => getValue(row));
  }
  return Readable.from(generateRecords()).compose(stringify(getExcelOptions(options)));
}

export async function exportReport(
  runtime: Runtime,
  caller: Caller,
  options: ReportFileOptions & { file: ReportFile },
): Promise<Readable> {
  const { pool } = runtime;
  const scope = await resolveReportScope(runtime, caller, options);
  const context = { ...scope, labels: csvLabels[options.language] };
  switch (options.file) {
    case 'tasks':
      return streamCsv(await findTaskExportRows(pool, scope), getTaskColumns(context), options);
    case 'hours':
      return streamCsv(await findShiftExportRows(pool, scope), getShiftColumns(context), options);
    case 'points':
      return streamCsv(await findPointsExportRows(pool, scope), getPointsColumns(context), options);
  }
}
