import { editRow } from '@crewlark/core';
import { createInvite, joinWorkspace } from '@crewlark/server/services/accounts/invites';
import { signIn } from '@crewlark/server/services/accounts/signIns';
import type { Cafe } from './cafe';

/** Seeds a deactivated member, and invites that are used, expired and open. */
export async function seedStaffing(cafe: Cafe): Promise<void> {
  const owner = cafe.actor('olivia');

  const runtime = cafe.runtimeAt(cafe.on(-28, '10:00'));
  const { code } = await createInvite(runtime, owner, 'employee');
  const { user } = await signIn(runtime, 'lucas@aurora.test');
  const { member } = await joinWorkspace(
    runtime,
    { userId: user.id },
    { code, displayName: 'Lucas Ferreira', language: 'en' },
  );
  await cafe.act('olivia', cafe.on(-14, '18:00'), [
    editRow('member', member.id, { active: false }),
  ]);

  await createInvite(cafe.runtimeAt(cafe.on(-12, '09:30')), owner, 'employee');
  await createInvite(cafe.runtimeAt(cafe.on(-4, '16:00')), owner, 'manager');
  await createInvite(cafe.runtimeAt(cafe.on(-1, '11:00')), owner, 'employee');
}
