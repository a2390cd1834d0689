import type { ChangeResult, Entity, Pull } from '@crewlark/core';

/** A pull whose rows are still the JSON text that PostgreSQL made. */
export type RawPull = Omit<Pull, 'changes'> & { changes: Partial<Record<Entity, string>> };

export function replyJson({ changes, ...rest }: RawPull & { results?: ChangeResult[] }): string {
  const lists = Object.entries(changes).map(([entity, rows]) => `"${entity}":[${rows}]`);
  return `${JSON.stringify(rest).slice(0, -1)},"changes":{${lists.join()}}}`;
}
