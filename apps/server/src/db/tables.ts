import { entities, type Entity, entityNames } from '@crewlark/core';
import sql, { raw, type Sql } from 'sql-template-tag';

export interface Table {
  name: Sql;
  /** Each field of the entity's schema, and the column that holds it. */
  columns: [field: string, column: string][];
  /** Selects the row aliased `t` as devices receive it. */
  fields: Sql;
  /** `fields` as one JSON object, in which pg does not convert a `date` column to a `Date`. */
  json: Sql;
}

const snakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** SQL for a timestamp as ISO text: to the millisecond for a field, the microsecond for a cursor. */
export const isoText = (expression: string, fraction: 'MS' | 'US' = 'MS'): Sql =>
  raw(`to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.${fraction}"Z"')`);

/** Selects the row aliased `t`, but for the `omitted` fields. */
export function selectFields(columns: Table['columns'], omitted: string[] = []): Sql {
  const selected = columns
    .filter(([field]) => !omitted.includes(field))
    .map(([field, column]) => {
      const value = `t."${column}"`;
      return `${/At$|^deadline$/.test(field) ? isoText(value).text : value} AS "${field}"`;
    });
  return raw(selected.join(', '));
}

function describeTable(entity: Entity): Table {
  const columns: Table['columns'] = Object.keys(entities[entity].row.shape).map((field) => [
    field,
    snakeCase(field),
  ]);
  const fields = selectFields(columns);
  const json = sql`(SELECT row_to_json(r) FROM (SELECT ${fields}) r)`;
  return { name: raw(`"${snakeCase(entity)}"`), columns, fields, json };
}

/** Each entity's table, read off its schema: the names are the same, in snake case. */
export const tables = Object.fromEntries(
  entityNames.map((entity) => [entity, describeTable(entity)]),
) as Record<Entity, Table>;
