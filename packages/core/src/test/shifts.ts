import { randomUUID } from 'node:crypto';
import { createRow, shiftSpan } from '../index';

export const calendar = { timezone: 'Europe/Berlin', weekStartsOn: 1 };

/** A shift's instants in 2027, Berlin time, from `MM-DD HH:mm-HH:mm`. */
export function span(text) {
  const [start, end] = text.slice(6).split('-');
  return shiftSpan(`2027-${text.slice(0, 5)}`, { start, end }, calendar.timezone);
}

export const newShift = (person, when, others = {}) =>
  createRow('shift', randomUUID(), { memberId: person.id, ...span(when), ...others });

/** Has the manager plan a shift, and gives its id. */
export function plan(team, person, when, others) {
  const step = newShift(person, when, others);
  team.manager.do(step);
  return step.id;
}

export const giveDayOff = (team, person, day) =>
  team.manager.create('dayOff', {
    memberId: person.id,
    startDay: day,
    endDay: day,
    status: 'approved',
  });
