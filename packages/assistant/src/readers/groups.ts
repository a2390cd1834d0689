import { limits, type VoiceAction } from '@crewlark/core';
import { workIn } from '../names/work';
import { anyGroup, anyMember, withIds } from '../proposals/candidates';
import { propose } from '../proposals/propose';
import type { Scene } from '../proposals/scene';
import type { Phrase } from '../text/phrase';
import type { Span } from '../text/span';
import { peopleIn } from './assignees';
import { asName, trimAside, ownWords } from './freeText';
import { findUnexplainedWords } from './remarks';

function groupNameIn(phrase: Phrase): string | undefined {
  const [name] = phrase.trimStart('groupNameLead').split(({ pause }) => pause);
  return name && asName(ownWords(name.find('afterGroupName')?.before ?? name), limits.groupName);
}

/** "Create a group called Bar with Tom and Priya", and "make a plumbers group". */
export function readNewGroup(clause: Phrase): VoiceAction[] {
  const frame = clause.affirms('newGroup');
  if (!frame) return [];
  const named = frame.after.find('called')?.after;
  const words = frame.inside.untagged;
  const within = (words.find('afterNameInFrame', 'end')?.before ?? words).trimStart(
    'beforeGroupName',
  );
  const name = groupNameIn(named ?? (within.length > 0 ? within : frame.after));
  const members = frame.after.find('afterGroupName')?.after.all('member') ?? [];
  const memberIds = members.filter((ids) => ids.length === 1).flat();
  return propose('group.create', { name, ...(memberIds.length > 0 && { memberIds }) });
}

/** Whether the words around a group add a member to it or remove one. */
function readMembershipType({
  phrase,
  to,
  after,
}: Span): 'group.addMember' | 'group.removeMember' | undefined {
  const prefix = phrase.slice(0, to);
  const isAffirmed = (cue: 'leaves' | 'joins'): boolean =>
    prefix.find(cue, 'end')?.leadIn.endsWith('negation') === false;
  if (isAffirmed('leaves') || after.find('bareRemoval', 'whole')) return 'group.removeMember';
  return isAffirmed('joins') || after.find('bareAddition', 'whole') ? 'group.addMember' : undefined;
}

function readMembership(clause: Phrase, scene: Scene): VoiceAction[] {
  if (clause.has('whereabouts') || findUnexplainedWords(clause, 'group').length > 0) return [];
  const groups = clause.spansOf('group');
  const lists = clause.findAll('people');
  const named = lists.filter(({ inside }) => inside.first('member'));
  return groups.flatMap((span) => {
    const type = readMembershipType(span);
    const list =
      (named.length > 0 ? named : lists).findLast(({ to }) => to <= span.from) ?? named[0];
    const groupIds = span.inside.first('group') ?? [];
    // "Kate left the kitchen in a mess" is about the place.
    const isRemark =
      !span.before.has('commandVerb') &&
      trimAside(span.inside.concat(span.followOn)).freeWords.length > 0;
    if (!type || !list || isRemark) return [];
    const inGroup = new Set(withIds(scene.groups, groupIds).flatMap(({ memberIds }) => memberIds));
    return peopleIn(list.inside, scene).flatMap((ids) => {
      // Of two Annas, only one may be there to remove.
      const fitting = ids.filter((id) => inGroup.has(id) === (type === 'group.removeMember'));
      const memberId = anyMember(fitting.length > 0 ? fitting : ids, scene);
      return propose(type, { groupId: anyGroup(groupIds, scene), memberId });
    });
  });
}

/** Renames or deletes a group, or changes who is in it. */
export function readGroupChange(clause: Phrase, scene: Scene): VoiceAction[] {
  const group = clause.first('group');
  if (!group || clause.has('surelyTask') || clause.all('when').some(({ until }) => until))
    return [];

  const renaming = clause.affirms('renameGroup');
  if (renaming) {
    const draft = { groupId: anyGroup(group, scene), name: groupNameIn(renaming.after) };
    return propose('group.rename', draft);
  }
  const membership = readMembership(clause, scene);
  if (membership.length > 0) {
    const lead = clause.spansOf('group')[0]?.leadIn ?? clause;
    return workIn(lead, scene.directory('tasks')).length > 0 ? [] : membership;
  }
  const deleted = clause.affirms('deleteGroup')?.inside.all('group') ?? [];
  return deleted.flatMap((ids) => propose('group.delete', { groupId: anyGroup(ids, scene) }));
}
