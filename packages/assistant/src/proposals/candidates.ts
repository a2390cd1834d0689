import { clip, type CommandContext, type VoiceChoice } from '@crewlark/core';
import type { Scene } from './scene';

export type KnownTask = CommandContext['tasks'][number];
export type KnownRequest = CommandContext['requests'][number];
export type KnownShift = CommandContext['shifts'][number];

/** The new times of a row, which depend on the ones it has. */
type Times<Row> = (row: Row) => VoiceChoice['fields'];

const MAX_CHOICES = 8;

/** The rows that some words may mean: one settles a field, several make it a choice. */
export class Candidates {
  constructor(readonly choices: VoiceChoice[]) {}
}

const candidates = <Row extends { id: string }>(
  rows: readonly Row[],
  label: (row: Row) => string,
  times?: Times<Row>,
): Candidates =>
  new Candidates(
    rows
      .slice(0, MAX_CHOICES)
      .map((row) => ({ id: row.id, label: label(row), ...(times && { fields: times(row) }) })),
  );

export function withIds<Row extends { id: string }>(
  rows: readonly Row[],
  ids: readonly string[],
): Row[] {
  const wanted = new Set(ids);
  return rows.filter(({ id }) => wanted.has(id));
}

const labelOf = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');

const nameOf = (memberId: string | null, { members }: Scene): string | undefined =>
  members.find(({ id }) => id === memberId)?.displayName;

export const anyMember = (ids: string[], scene: Scene): Candidates =>
  candidates(withIds(scene.members, ids), ({ displayName }) => displayName);

export const anyGroup = (ids: string[], scene: Scene): Candidates =>
  candidates(withIds(scene.groups, ids), ({ name }) => name);

export const anyRequest = (ids: string[], scene: Scene, times?: Times<KnownRequest>): Candidates =>
  candidates(
    withIds(scene.requests, ids),
    (row) => labelOf(row.clientName, clip(row.description, 40)),
    times,
  );

/** The soonest due come first, and those without a deadline last. */
export const anyTask = (ids: string[], scene: Scene, times?: Times<KnownTask>): Candidates =>
  candidates(
    withIds(scene.tasks, ids).sort((a, b) =>
      (a.deadline ?? 'never') < (b.deadline ?? 'never') ? -1 : 1,
    ),
    ({ title, assigneeId }) => labelOf(title, nameOf(assigneeId, scene)),
    times,
  );

export function anyShift(
  shifts: KnownShift[],
  scene: Scene,
  times?: Times<KnownShift>,
): Candidates {
  const startOf = ({ startAt }: KnownShift): string =>
    new Date(startAt).toLocaleString(scene.language, {
      timeZone: scene.now.timezone,
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      hour: 'numeric',
      minute: '2-digit',
    });
  return candidates(
    shifts,
    (shift) => labelOf(nameOf(shift.memberId, scene), startOf(shift)),
    times,
  );
}
