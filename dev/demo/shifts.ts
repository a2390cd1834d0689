import { randomUUID } from 'node:crypto';
import {
  createRow,
  daysBetween,
  editRow,
  type Input,
  shiftSpan,
  type Span,
  weekStartOf,
} from '@crewlark/core';
import type { Cafe } from './cafe';
import type { GroupName, Person } from './people';

const bake = { start: '02:00', end: '09:00', note: 'Bake the bread and pastries' };
const early = { start: '07:00', end: '15:00' };
const day = { start: '09:00', end: '17:00' };
const late = { start: '14:00', end: '22:00' };
const night = { start: '18:00', end: '02:00', note: 'Cash up and lock the terrace' };
const lunch = { start: '11:30', end: '14:30' };
const dinner = { start: '18:00', end: '22:00' };

type Slot = { start: string; end: string; note?: string };

/** Everyone's usual seven days, from today on, so that today is busy whichever weekday it is. */
const usualWeeks: [Person, GroupName, Slot[][]][] = [
  ['olivia', 'Floor', [[day], [], [], [day], [], [day], []]],
  ['maya', 'Kitchen', [[day, dinner], [day], [late], [], [], [day], [day]]],
  ['jonas', 'Bar', [[late], [early], [early], [], [early], [early], []]],
  ['anna', 'Kitchen', [[bake], [bake], [], [bake], [bake], [], [bake]]],
  ['theo', 'Bar', [[night], [], [night], [late], [], [night], [night]]],
  ['nia', 'Floor', [[], [lunch, dinner], [day], [], [late], [], [lunch, dinner]]],
];

interface Planned extends Span {
  id: string;
  person: Person;
  groupId: string;
  note?: string;
  /** Days from today. */
  offset: number;
}

/** From the Monday five weeks ago to the end of this week, and at least three days ahead. */
function planShifts(cafe: Cafe): Planned[] {
  const monday = daysBetween(cafe.day(0), weekStartOf(cafe.day(0), 1));
  const planned: Planned[] = [];
  for (let offset = monday - 35; offset <= Math.max(monday + 6, 3); offset++) {
    for (const [person, group, week] of usualWeeks) {
      for (const { note, ...times } of week.at(offset % 7) ?? []) {
        const span = shiftSpan(cafe.day(offset), times, cafe.zone);
        const groupId = cafe.groups[group];
        planned.push({ ...span, id: randomUUID(), person, groupId, note, offset });
      }
    }
  }
  return planned;
}

async function daysOff(cafe: Cafe): Promise<void> {
  async function ask(person: Person, days: [number, number], note: string): Promise<string> {
    const id = randomUUID();
    const fields = { startDay: cafe.day(days[0]), endDay: cafe.day(days[1]), note };
    await cafe.act(person, cafe.on(-2, '16:10'), [createRow('dayOff', id, fields)]);
    return id;
  }
  const exam = await ask('nia', [0, 0], 'Driving test');
  await cafe.act('maya', cafe.on(-2, '16:40'), [editRow('dayOff', exam, { status: 'approved' })]);
  await ask('anna', [8, 10], 'My sister’s wedding');
}

/** Six weeks of shifts, with a swap that has an offer, a declined shift and some days off. */
export async function seedShifts(cafe: Cafe): Promise<void> {
  const planned = planShifts(cafe);
  await cafe.act(
    'maya',
    cafe.on(-43, '10:00'),
    planned.map(({ id, person, offset, ...fields }) =>
      createRow('shift', id, { ...fields, memberId: cafe.members[person] }),
    ),
  );
  for (const [person] of usualWeeks) {
    const confirmations = planned
      .filter((shift) => shift.person === person && shift.offset <= 1)
      .map(({ id }) => editRow('shift', id, { status: 'confirmed' }));
    await cafe.act(person, cafe.on(-43, '18:00'), confirmations);
  }
  await daysOff(cafe);

  const shiftOf = (person: Person, offset: number): Planned =>
    planned.find((shift) => shift.person === person && shift.offset === offset) as Planned;
  const answer = (person: Person, { id }: Planned, set: Input<'shift'>): Promise<void> =>
    cafe.act(person, cafe.minutesAgo(set.offerCover ? 50 : 130), [editRow('shift', id, set)]);
  await answer('theo', shiftOf('theo', 3), { status: 'declined' });
  await answer('jonas', shiftOf('jonas', 2), { status: 'swap_requested' });
  await answer('anna', shiftOf('jonas', 2), { offerCover: true });
}
