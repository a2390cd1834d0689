import { DAY } from '@crewlark/core';
import { expect, it } from 'vitest';
import { finishShifts } from '../../../server/src/jobs/finishShifts';
import { createTeam, hire } from '../../../server/test/support/people';
import { createRandom } from '../../../server/test/support/random';
import { useServer } from '../../../server/test/support/server';
import {
  expectDomainInvariants,
  expectMatchesServer,
  expectNoLostSubmission,
  expectOneOutcomePerChange,
  expectPermittedView,
} from './support/invariants';
import { phoneOf } from './support/phone';
import { Simulation } from './support/simulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 3);
const CHANGE_COUNT = Number(process.env.SIMULATION_CHANGES ?? 400);
/** A later reset would repair a diverged device, so the invariants are checked at this interval. */
const CHANGES_PER_CHECK = 100;

const server = useServer();
const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

async function expectInvariants({ phones, ledger }) {
  const [{ ownerId }] = phones[0].state.rows.all('workspace');
  const ownerPhone = phones.find(({ person }) => person.id === ownerId);
  for (const phone of phones) await expectMatchesServer(phone);
  for (const phone of phones) expectPermittedView(phone, ownerPhone.state.rows);
  await expectOneOutcomePerChange(ownerPhone.person, ledger);
  await expectNoLostSubmission(ownerPhone.person, ledger);
  expectDomainInvariants(ownerPhone.state.rows);
}

it.for(seeds)(
  'five faulty devices lose nothing and converge (seed %i)',
  { timeout: 600_000 + CHANGE_COUNT * 200 },
  async (seed, { annotate }) => {
    const random = createRandom(seed);
    const team = await createTeam(server);
    const people = [...Object.values(team), await hire(team.owner, 'employee', 'Cleo')];
    const phones = await Promise.all(
      people.map((person) => phoneOf(person, { clockError: random.pick([-DAY, 0, DAY]) })),
    );
    const simulation = new Simulation({ server, phones, random });
    const { ledger } = simulation;

    while (ledger.changeIds.size < CHANGE_COUNT) {
      await simulation.runUntil(Math.min(CHANGE_COUNT, ledger.changeIds.size + CHANGES_PER_CHECK));
      await finishShifts(server.runtime);
      await simulation.settleDevices();
      await expectInvariants(simulation);
    }

    for (const phone of phones) {
      await phone.putAway();
      phone.network.offline = true;
      await phone.restart();
      await expectMatchesServer(phone);
    }
    // A constraint violation or an exception in a rule reaches the device as a mere refusal.
    expect(server.loggedErrors.splice(0)).toEqual([]);
    await annotate(
      Object.entries(ledger)
        .map(([name, ids]) => `${name}: ${ids.size}`)
        .join(', '),
    );
  },
);
