import type { VoiceAction } from '@crewlark/core';
import type { When } from '../../dates/when';
import { anyMember, anyShift } from '../../proposals/candidates';
import { propose, saysAnything } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import { shiftsOf } from '../../proposals/shiftsOf';
import type { Phrase } from '../../text/phrase';
import { peopleIn } from '../assignees';
import { newTimes } from './times';

/** Which of a clause's dates tell the shift, and which is the day that it moves to. */
function readShiftDates(clause: Phrase, moves: boolean): { current: When[]; newDay: When } {
  const days = clause.all('when').filter(({ day }) => day);
  const old = clause.find('oldDate')?.inside.first('when');
  const led = clause
    .findAll('newShiftDay')
    // In "empieza a las ocho el viernes", the day identifies the shift.
    .filter(({ leadIn }) => !leadIn.has('shiftStart') && !leadIn.has('shiftEnd'))
    .map(({ inside }) => inside.first('when'))
    .findLast((when) => when?.day);
  const newDay = moves
    ? (led ?? (days.length > 1 ? days.findLast((when) => when !== old) : undefined))
    : undefined;
  const listed =
    clause
      .find('shiftDays')
      ?.inside.all('when')
      .filter((when) => when.day && when !== newDay) ?? [];
  const current = listed.length > 0 ? listed : [days.find((when) => when !== newDay) ?? {}];
  return { current, newDay: newDay ?? {} };
}

/** Whose shift it is, and the other person that the clause names. */
function peopleOf(
  clause: Phrase,
  isOwnByDefault: boolean,
  scene: Scene,
): { owner?: string[]; other?: string[] } {
  const stated = clause.find('shiftOwner');
  const rest = clause.cut(stated);
  const [first, second] = rest.all('member');
  const speaker = [scene.speakerId];
  const taker = rest.has('toSpeaker') ? speaker : undefined;
  if (stated)
    return { owner: peopleIn(stated.inside, scene)[0] ?? speaker, other: second ?? first ?? taker };
  if (isOwnByDefault && !clause.trimStart('preamble').tokens[0]?.meaning?.member)
    return { owner: speaker, other: first };
  return { owner: first ?? (clause.has('ownShift') ? speaker : undefined), other: second };
}

function readShiftChangeType(
  clause: Phrase,
): 'shift.swap' | 'shift.decline' | 'shift.delete' | 'shift.update' | undefined {
  if (clause.affirms('declineShift')) return 'shift.decline';
  if (clause.affirms('swapShift')) return 'shift.swap';
  // The verb of "no voy a poder venir" changes no start time.
  const changes = clause.cut(clause.find('cannotWork')).affirms('changeShift');
  // "Take an hour off it" and "take it off Tom and give it to Anna" delete nothing.
  const hasNewTime =
    !clause.has('editVerb') && clause.all('when').some(({ time, until }) => time && !until);
  const isHandover = clause.has('handover') && clause.all('member').length > 1;
  const keepsShift = hasNewTime || isHandover || clause.first('duration');
  if (clause.affirms('deleteShift') && !(changes && keepsShift)) return 'shift.delete';
  // In "no podré trabajar, viene mi hermana", the second verb gives a reason.
  const isReason =
    clause.has('cannotWork') &&
    !keepsShift &&
    !clause.first('member') &&
    !clause.has('commandVerb');
  if (changes && !isReason) return 'shift.update';
  if (clause.has('cannotWork')) return 'shift.decline';
  const hasNewHours = clause.has('existingShift') && clause.all('when').some(({ until }) => until);
  return hasNewHours && !clause.has('notWorking') ? 'shift.update' : undefined;
}

/** Moves, hands over, deletes, declines or asks to swap the shifts that a clause names. */
export function readShiftChange(clause: Phrase, scene: Scene): VoiceAction[] {
  const kind = readShiftChangeType(clause);
  if (!kind) return [];
  const { owner, other } = peopleOf(
    clause,
    kind === 'shift.swap' || kind === 'shift.decline',
    scene,
  );
  const noun = clause.find('shiftNoun');
  const hasUnknownOwner = clause.has('strangersShift') || noun?.leadIn.slice(-1).hasFreeWord;
  if (!owner && (!noun || hasUnknownOwner)) return [];
  const memberIds = owner ?? scene.members.map(({ id }) => id);
  const memberId = other && other.join() !== owner?.join() ? anyMember(other, scene) : undefined;
  const isOwn = owner?.includes(scene.speakerId);
  // To swap someone else's shift with a named colleague is to hand it over.
  const type = kind === 'shift.swap' && memberId && !isOwn ? 'shift.update' : kind;
  const { current, newDay } = readShiftDates(clause, kind === 'shift.update');

  return current.flatMap((when) => {
    const found = shiftsOf(memberIds, when, scene);
    const shifts = clause.has('nextShift') ? found.slice(0, 1) : found;
    if (type === 'shift.swap') return propose(type, { shiftId: anyShift(shifts, scene), memberId });
    if (type !== 'shift.update') return propose(type, { shiftId: anyShift(shifts, scene) });

    const words = clause.cut(...clause.findAll('ratherThan'));
    const shiftId = anyShift(shifts, scene, (shift) => newTimes(shift, words, newDay, scene.now));
    if (memberId ?? saysAnything(shiftId.choices[0]?.fields ?? {}))
      return propose(type, { shiftId, memberId });
    return isOwn && clause.has('changeOrSwap')
      ? propose('shift.swap', { shiftId: anyShift(shifts, scene) })
      : [];
  });
}
