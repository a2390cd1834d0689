import { randomUUID } from 'node:crypto';
import {
  createRow,
  type Day,
  dayOf,
  earlierOf,
  END_OF_DAY,
  HOUR,
  type Instant,
  instantAt,
  MINUTE,
  plusDays,
  type Step,
  toChange,
  toInstant,
} from '@crewlark/core';
import type { Runtime } from '@crewlark/server/runtime';
import { createInvite, joinWorkspace } from '@crewlark/server/services/accounts/invites';
import { signIn } from '@crewlark/server/services/accounts/signIns';
import { createWorkspace } from '@crewlark/server/services/accounts/workspaces';
import { push } from '@crewlark/server/services/sync/push';
import { addOpeningTime } from './openingHours';
import { demoGroups, demoPeople, type GroupName, type Person } from './people';

const HALF_HOUR = 30 * MINUTE;
const FOUNDED_DAYS_AGO = 45;

/** The demo café. All that happens in it goes through the real rules, at a time of our choosing. */
export class Cafe {
  readonly now: Instant;
  readonly members = {} as Record<Person, string>;
  readonly groups = {} as Record<GroupName, string>;
  workspaceId = '';

  constructor(
    private readonly runtime: Runtime,
    readonly zone: string,
  ) {
    this.now = runtime.clock();
  }

  /** The day that is `offset` days from today. */
  day(offset: number): Day {
    return plusDays(dayOf(this.now, this.zone), offset);
  }

  on(dayOffset: number, time = END_OF_DAY): Instant {
    return instantAt(this.day(dayOffset), time, this.zone);
  }

  /** Counts opening hours only, so at night the latest events are those of the last evening. */
  getRecentInstant(minutesAgo: number): Instant {
    return addOpeningTime(this.now, -minutesAgo * MINUTE, this.zone);
  }

  /** Returns the instant `hourOffset` opening hours from now, rounded to a half hour. */
  getNearDeadline(hourOffset: number): Instant {
    const roundedNow = toInstant(Math.round(Date.parse(this.now) / HALF_HOUR) * HALF_HOUR);
    return addOpeningTime(roundedNow, hourOffset * HOUR, this.zone);
  }

  /** The server as it was at `at`. */
  runtimeAt(at: Instant): Runtime {
    return { ...this.runtime, clock: () => earlierOf(at, this.now) };
  }

  actor(person: Person): { workspaceId: string; memberId: string } {
    return { workspaceId: this.workspaceId, memberId: this.members[person] };
  }

  async act(person: Person, at: Instant, steps: Step[]): Promise<void> {
    const { edits } = toChange(randomUUID(), at, steps);
    const [result] = await push(this.runtimeAt(at), this.actor(person), edits);
    if (result?.status === 'refused') throw new Error(`Demo data: ${result.error.message}`);
  }

  async open(): Promise<void> {
    const at = this.on(-FOUNDED_DAYS_AGO, '09:00');
    for (const person of Object.keys(demoPeople) as Person[]) await this.hire(person, at);
    for (const name of Object.keys(demoGroups) as GroupName[]) {
      this.groups[name] = randomUUID();
      const memberIds = demoGroups[name].map((person) => this.members[person]);
      await this.act('olivia', at, [createRow('group', this.groups[name], { name, memberIds })]);
    }
  }

  private async hire(person: Person, at: Instant): Promise<void> {
    const runtime = this.runtimeAt(at);
    const { name, role, email } = demoPeople[person];
    const { user } = await signIn(runtime, email);
    const profile = { displayName: name, language: 'en' } as const;
    const settings = { name: 'Cafe Aurora', timezone: this.zone, weekStartsOn: 1 } as const;
    const invite =
      role === 'owner' ? undefined : await createInvite(runtime, this.actor('olivia'), role);
    const { member } = invite
      ? await joinWorkspace(runtime, { userId: user.id }, { ...profile, code: invite.code })
      : await createWorkspace(runtime, user.id, { ...profile, ...settings });
    this.workspaceId = member.workspaceId;
    this.members[person] = member.id;
  }
}
