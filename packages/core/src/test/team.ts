import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  applyChange,
  byHappening,
  createRow,
  deleteRow,
  editRow,
  foundWorkspace,
  instantAt,
  Snapshot,
  toChange,
  transact,
} from '../index';

/** An instant in 2027, Berlin time, from `MM-DD HH:mm`. */
export const berlin = (text) =>
  instantAt(`2027-${text.slice(0, 5)}`, text.slice(6), 'Europe/Berlin');

/** A workspace in memory, kept as the server keeps it. Set `team.now` to move the clock. */
class Team {
  rows = Snapshot.empty;
  times = new Map();
  workspaceId = randomUUID();

  constructor(now) {
    this.now = now;
    const owner = { id: randomUUID(), userId: randomUUID() };
    this.run(null, (tx) =>
      foundWorkspace(tx, owner, { name: 'Café', timezone: 'Europe/Berlin', displayName: 'Olga' }),
    );
    this.owner = this.person(owner.id);
    this.manager = this.hire('Max', 'manager');
    this.ana = this.hire('Ana', 'employee');
    this.ben = this.hire('Ben', 'employee');
  }

  get = (entity, id) => this.rows.get(entity, id);
  list = (scope, key) => this.rows.list(scope, key);
  all = (entity) => this.rows.all(entity);
  editTimes = (entity, id) => this.times.get(`${entity} ${id}`);
  history = (taskId) => this.list('activity', taskId).toSorted(byHappening);

  keep(outcome) {
    for (const { entity, id, editTimes } of outcome.writes ?? [])
      this.times.set(`${entity} ${id}`, editTimes);
    this.rows = this.rows.with(outcome.writes ?? []);
    return outcome;
  }

  /** Runs a rule as a member, or as Crewlark itself for null. */
  run(actorId, rule) {
    const { workspaceId, now } = this;
    return this.keep(transact(this, { workspaceId, now, actorId, causeId: randomUUID() }, rule));
  }

  hire(displayName, role) {
    const id = randomUUID();
    this.run(null, (tx) => tx.insert('member', { id, userId: randomUUID(), displayName, role }));
    return this.person(id);
  }

  person(id) {
    const attempt = (steps, at = this.now) => {
      const context = { workspaceId: this.workspaceId, actorId: id, now: this.now };
      return this.keep(applyChange(this, context, toChange(randomUUID(), at, [steps].flat())));
    };
    const act = (steps, at) => expect(attempt(steps, at).error).toBeUndefined();
    return {
      id,
      attempt,
      do: act,
      /** The reason for which the steps are refused, or undefined if they were applied. */
      refusal: (steps, at) => attempt(steps, at).error?.details.reason,
      create(entity, fields, at) {
        const step = createRow(entity, randomUUID(), fields);
        act(step, at);
        return step.id;
      },
      edit: (entity, rowId, fields, at) => act(editRow(entity, rowId, fields), at),
      remove: (entity, rowId, fields) => act(deleteRow(entity, rowId, fields)),
      complete: (taskId, at) =>
        act(
          ['in_progress', 'done'].map((status) => editRow('task', taskId, { status })),
          at,
        ),
      notices: () => this.list('memberNotices', id),
      heard: (kind) =>
        this.list('memberNotices', id).filter((notice) => notice.kind === kind).length,
      points: () => this.get('member', id).points,
    };
  }
}

export const createTeam = (now = berlin('01-04 08:00')) => new Team(now);
