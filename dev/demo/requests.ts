import { randomUUID } from 'node:crypto';
import { createRow, editRow, type Input, type Instant } from '@crewlark/core';
import type { Cafe } from './cafe';
import { addComment, assignTask, completeTask, startTask } from './work';

const harbour = {
  clientName: 'Harbour Offices',
  clientPhone: '+44 20 7946 0123',
  address: '14 Quay Street, second floor',
};

async function takeRequest(
  cafe: Cafe,
  at: Instant,
  fields: Input<'clientRequest'>,
): Promise<string> {
  const id = randomUUID();
  await cafe.act('maya', at, [createRow('clientRequest', id, fields)]);
  return id;
}

async function seedEarlierOrders(cafe: Cafe): Promise<void> {
  // The first is too old for a device to hold, so only the server finds it.
  const orders = {
    'Coffee and cake for a farewell': -38,
    'Pastries for the board meeting': -19,
    'Coffee for a training day': -9,
  };
  for (const [description, day] of Object.entries(orders)) {
    const at = cafe.on(day - 2, '11:00');
    const dueAt = cafe.on(day, '09:00');
    const requestId = await takeRequest(cafe, at, { ...harbour, description, dueAt });
    const task = await assignTask(cafe, {
      title: description,
      to: 'theo',
      requestId,
      deadline: dueAt,
      at,
    });
    await completeTask(cafe, task, cafe.on(day, '08:40'));
    await cafe.act('maya', cafe.on(day, '10:00'), [
      editRow('clientRequest', requestId, { status: 'done' }),
    ]);
  }
}

async function seedOfficeBreakfast(cafe: Cafe): Promise<void> {
  const requestId = await takeRequest(cafe, cafe.on(-2, '15:10'), {
    ...harbour,
    description:
      'Breakfast for 25 people\nFour are vegan and one has a nut allergy. Bring two coffee urns.',
    dueAt: cafe.on(2),
  });
  const order = await assignTask(cafe, {
    title: 'Confirm the breakfast order',
    to: 'maya',
    by: 'olivia',
    requestId,
    priority: 'high',
    bonusPoints: 10,
    deadline: cafe.getNearDeadline(-1),
    checklist: ['Check the head count', 'Ask about allergies', 'Send the quote'],
  });
  await startTask(cafe, order, cafe.getRecentInstant(95), 2);
  await addComment(cafe, order, {
    by: 'olivia',
    at: cafe.getRecentInstant(80),
    text: 'They get the usual 10% off.',
  });
  await assignTask(cafe, {
    title: 'Test the coffee urns',
    to: 'nia',
    group: 'Kitchen',
    requestId,
    deadline: cafe.on(1, '12:00'),
  });
  const boxes = await assignTask(cafe, {
    title: 'Buy delivery boxes',
    to: 'jonas',
    requestId,
    deadline: cafe.on(0),
  });
  await completeTask(cafe, boxes, cafe.getRecentInstant(70));
}

async function seedStudioOpening(cafe: Cafe): Promise<void> {
  const requestId = await takeRequest(cafe, cafe.on(-3, '10:20'), {
    clientName: 'Linden Studio',
    clientPhone: '+44 20 7946 0456',
    address: '3 Linden Yard',
    description: 'Finger food for an exhibition opening, 40 guests',
    dueAt: cafe.on(1, '18:00'),
  });
  const trays = await assignTask(cafe, {
    title: 'Prepare catering trays',
    description: 'Six savoury trays and two sweet. Keep the vegetarian ones apart and label them.',
    to: 'anna',
    group: 'Kitchen',
    requestId,
    bonusPoints: 20,
    deadline: cafe.on(1, '16:00'),
  });
  const parentTaskId = trays.id;
  const quiches = await assignTask(cafe, {
    title: 'Bake the mini quiches',
    to: 'anna',
    parentTaskId,
    deadline: cafe.on(0),
  });
  await assignTask(cafe, {
    title: 'Pack napkins and skewers',
    to: 'theo',
    parentTaskId,
    deadline: cafe.on(1, '14:00'),
  });
  await completeTask(cafe, quiches, cafe.getRecentInstant(50));
  await startTask(cafe, trays, cafe.getRecentInstant(45));
}

/** Its one task is done, so it waits to be closed. */
async function seedBeanOrder(cafe: Cafe): Promise<void> {
  const requestId = await takeRequest(cafe, cafe.on(-1, '14:05'), {
    clientName: 'Café Lumière',
    clientPhone: '+44 20 7946 0788',
    address: '52 Mill Lane',
    description: 'Five kilos of the house blend, ground for filter',
    dueAt: cafe.on(0),
  });
  const title = 'Grind and bag the house blend';
  const task = await assignTask(cafe, { title, to: 'nia', requestId, deadline: cafe.on(0) });
  await completeTask(cafe, task, cafe.getRecentInstant(60));
}

export async function seedRequests(cafe: Cafe): Promise<void> {
  await seedEarlierOrders(cafe);
  await seedOfficeBreakfast(cafe);
  await seedStudioOpening(cafe);
  await seedBeanOrder(cafe);
  await takeRequest(cafe, cafe.getRecentInstant(130), {
    clientName: 'Chloé Fontaine',
    clientPhone: '+44 7700 900214',
    description: 'Lemon birthday cake for 12\nWrite “Happy 60th, Papa” on it.',
    dueAt: cafe.on(1, '11:00'),
  });
  await takeRequest(cafe, cafe.getRecentInstant(65), {
    clientName: 'Riverside Book Club',
    description: 'Reserve the back room for 14, with tea and scones',
    dueAt: cafe.on(5, '18:30'),
  });
  await takeRequest(cafe, cafe.getRecentInstant(20), {
    clientName: 'Daniel Osei',
    clientPhone: '+44 7700 900871',
    description: 'Quote for a coffee cart at a summer wedding',
  });
}
