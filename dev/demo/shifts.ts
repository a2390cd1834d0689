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
import { getSlots } from './rota';

const shiftGroups: [Person, GroupName][] = [
  ['olivia', 'Floor'],
  ['maya', 'Kitchen'],
  ['jonas', 'Bar'],
  ['anna', 'Kitchen'],
  ['theo', 'Bar'],
  ['nia', 'Floor'],
];

interface Planned extends Span {
  id: string;
  person: Person;
  groupId: string;
  note?: string;
  /** Days from today. */
  offset: number;
}

/** From the Monday five weeks ago to six days ahead. */
function planShifts(cafe: Cafe): Planned[] {
  const monday = daysBetween(cafe.day(0), weekStartOf(cafe.day(0), 1));
  const planned: Planned[] = [];
  for (let offset = monday - 35; offset <= 6; offset++) {
    for (const [person, group] of shiftGroups) {
      for (const { note, ...times } of getSlots(cafe, person, offset)) {
        const span = shiftSpan(cafe.day(offset), times, cafe.zone);
        const groupId = cafe.groups[group];
        planned.push({ ...span, id: randomUUID(), person, groupId, note, offset });
      }
    }
  }
  return planned;
}

async function seedDaysOff(cafe: Cafe): Promise<void> {
  async function requestDaysOff(
    person: Person,
    days: [number, number],
    note: string,
  ): Promise<string> {
    const id = randomUUID();
    const fields = { startDay: cafe.day(days[0]), endDay: cafe.day(days[1]), note };
    await cafe.act(person, cafe.on(-2, '16:10'), [createRow('dayOff', id, fields)]);
    return id;
  }
  const dayOffId = await requestDaysOff('nia', [2, 2], 'Driving test');
  await cafe.act('maya', cafe.on(-2, '16:40'), [
    editRow('dayOff', dayOffId, { status: 'approved' }),
  ]);
  await requestDaysOff('anna', [8, 10], 'My sister’s wedding');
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
  for (const [person] of shiftGroups) {
    const confirmations = planned
      .filter((shift) => shift.person === person && shift.offset <= 1)
      .map(({ id }) => editRow('shift', id, { status: 'confirmed' }));
    await cafe.act(person, cafe.on(-43, '18:00'), confirmations);
  }
  await seedDaysOff(cafe);

  const findShift = (person: Person, offset: number): Planned =>
    planned.find((shift) => shift.person === person && shift.offset === offset) as Planned;
  const editShift = (person: Person, { id }: Planned, set: Input<'shift'>): Promise<void> =>
    cafe.act(person, cafe.getRecentInstant(set.offerCover ? 50 : 130), [editRow('shift', id, set)]);
  await editShift('theo', findShift('theo', 3), { status: 'declined' });
  await editShift('jonas', findShift('jonas', 2), { status: 'swap_requested' });
  await editShift('anna', findShift('jonas', 2), { offerCover: true });
}
