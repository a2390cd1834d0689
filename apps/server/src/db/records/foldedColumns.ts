import { type Entity, nameText, type Row, searchText } from '@crewlark/core';

type Fillers<E extends Entity> = Record<string, (row: Row<E>) => string>;

const fillers: { [E in Entity]?: Fillers<E> } = {
  task: { search_text: searchText },
  clientRequest: { search_text: searchText, client_key: nameText },
};

/** The columns that search reads, each with the function of core's that fills it on every write. */
export const foldedColumns = <E extends Entity>(entity: E): [string, Fillers<E>[string]][] =>
  Object.entries(fillers[entity] ?? {});
