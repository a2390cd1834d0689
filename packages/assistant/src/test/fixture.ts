import { vi } from 'vitest';
import { toLabelledAction } from '../../../../bench/voice/compare';
import { createContext } from '../../../../bench/voice/world';
import { parse } from '../grammar/parse';

// The first command in each language compiles its patterns, which is slow on a loaded machine.
vi.setConfig({ testTimeout: 60_000 });

/** A café on Wednesday 12 May 2027 at 10:00. Nora speaks. */
export const world = {
  now: '2027-05-12T10:00',
  timezone: 'Europe/Madrid',
  members: [
    'Nora Field',
    'Liam Doyle',
    'Sara Berg',
    'Sara Mendes',
    'Iñaki Beltrán',
    'Mark Petrov',
    'April Yang',
    'Katherine Boyle',
    'Domingo Díez',
  ].map((name) => ({ name })),
  groups: [
    { name: 'Kitchen', members: ['Liam Doyle', 'Sara Mendes'] },
    { name: 'Limpieza', members: ['Iñaki Beltrán', 'Mark Petrov'] },
  ],
  tasks: [
    { title: 'Wash the towels', assignee: 'Liam Doyle', deadline: '2027-05-13T16:00' },
    { title: 'Repair the gate', assignee: 'Mark Petrov', deadline: '2027-05-17T12:00' },
    { title: 'Put the bins out', assignee: 'Liam Doyle', deadline: '2027-05-12T20:00' },
    { title: 'Paint room 12', assignee: 'Mark Petrov', deadline: '2027-05-14T17:00' },
    { title: 'Paint room 14', assignee: 'April Yang', deadline: '2027-05-15T11:00' },
    { title: 'Regar las macetas', assignee: 'Iñaki Beltrán', deadline: '2027-05-13T19:00' },
    { title: 'Reponer las bolsas', assignee: 'Nora Field', deadline: '2027-05-17T09:00' },
  ],
  requests: [
    { clientName: 'Fiona Marsh', description: 'Anniversary dinner', dueAt: '2027-05-15T20:00' },
    { clientName: 'Begoña Ruiz', description: 'Arreglar una persiana' },
  ],
  shifts: [
    { member: 'Nora Field', start: '2027-05-13T09:00', end: '2027-05-13T17:00' },
    { member: 'Nora Field', start: '2027-05-15T10:00', end: '2027-05-15T14:00' },
    { member: 'Liam Doyle', start: '2027-05-14T08:00', end: '2027-05-14T16:00' },
  ],
};

/** Parses `transcript` in `world`, and returns its actions with names for ids and local times. */
export function parseLabelled(language, transcript, worldOverrides = {}) {
  const context = { ...createContext({ ...world, ...worldOverrides }), language };
  return parse(transcript, context).map((action) => ({
    ...toLabelledAction(action, context),
    missing: action.missing,
  }));
}
