import { anyGroup, anyMember } from '../proposals/candidates';
import type { Draft } from '../proposals/propose';
import type { Scene } from '../proposals/scene';
import type { Phrase } from '../text/phrase';

export type Assignee = Pick<Draft<'task.create'>, 'assigneeId' | 'groupId'>;

/** The people in a phrase, the speaker among them, each as the ids that their name fits. */
export const peopleIn = (phrase: Phrase, { speakerId }: Scene): string[][] =>
  phrase.findAll('person').map(({ inside }) => inside.first('member') ?? [speakerId]);

/** One for each person that the words name, or one for a group alone. */
export function assigneesIn(phrase: Phrase, scene: Scene): Assignee[] {
  const group = phrase.first('group');
  const groupId = group && anyGroup(group, scene);
  // In "I need Tom to", the speaker only asks.
  const named = phrase.all('member');
  const people = named.length > 0 || group ? named : peopleIn(phrase, scene).slice(0, 1);
  if (people.length === 0) return groupId ? [{ groupId }] : [];
  return people.map((ids) => ({ assigneeId: anyMember(ids, scene), groupId }));
}
