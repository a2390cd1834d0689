import type { CommandContext } from '@crewlark/core';
import type { Lexicon } from '../languages/lexicon';
import { Catalogue } from './catalogue';
import { getNameSimilarity } from './likeness';

type Kind = 'members' | 'groups' | 'tasks' | 'clients' | 'requests';

/** The catalogue of each kind of name. Most commands need few, so each is made on first use. */
export type Directory = (kind: Kind) => Catalogue;

/** Enough of a request's description to tell what it is about. */
const SUBJECT_LENGTH = 120;

// Names do not inflect, but a transcript may drop the apostrophe of "Tom's".
const removePossessive = (word: string): string => word.replace(/(?<=...)s$/, '');

export function createDirectory(context: CommandContext, lexicon: Lexicon): Directory {
  const { members, groups, tasks, requests } = context;
  const factories: Record<Kind, () => Catalogue> = {
    members: () =>
      new Catalogue(
        members.map((row) => [row.id, row.displayName]),
        lexicon,
        { stem: removePossessive, compare: getNameSimilarity },
      ),
    clients: () =>
      new Catalogue(
        requests.map((row) => [row.id, row.clientName]),
        lexicon,
        { stem: removePossessive },
      ),
    groups: () =>
      new Catalogue(
        groups.map((row) => [row.id, row.name]),
        lexicon,
        { stem: removePossessive },
      ),
    tasks: () =>
      new Catalogue(
        tasks.map((row) => [row.id, row.title]),
        lexicon,
      ),
    requests: () =>
      new Catalogue(
        requests.map((row) => [row.id, row.description.slice(0, SUBJECT_LENGTH)]),
        lexicon,
      ),
  };
  const cache: Partial<Record<Kind, Catalogue>> = {};
  return (kind) => (cache[kind] ??= factories[kind]());
}
