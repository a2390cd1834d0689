import { limits, type VoiceAction } from '@crewlark/core';
import { newDeadline } from '../../dates/deadlines';
import { type Draft, propose, UNRESOLVED } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import { isCapitalised } from '../../text/token';
import { clientNameIn } from './clientName';
import { takeDueDate } from '../dueDate';
import { asName, asSentence, toInfinitive, ownWords } from '../freeText';

/** The first free text in `rest`, which excludes the client, phone number and date. */
function readDescription(rest: Phrase): string | undefined {
  const starts = rest.tokens.flatMap(({ pause }, index) => (pause ? index + 1 : [])).slice(0, 8);
  const texts = [rest.find('descriptionLabel')?.to ?? 0, ...starts].map((from) => {
    const text = rest.slice(from).trimStart('descriptionLead');
    const lead = rest.slice(0, rest.length - text.length);
    return lead.endsWith('beforeFiniteVerb') ? toInfinitive(ownWords(text)) : ownWords(text);
  });
  const description =
    texts.find((text) => text.hasFreeWord || text.startsWith('verb')) ??
    texts.find((text) => text.startsWith('indefinite') || text.has('verb'));
  return asSentence(description?.raw ?? '', limits.requestDescription);
}

function readRequest(
  clause: Phrase,
  scene: Scene,
  isClient: (name?: Phrase) => unknown,
): VoiceAction[] {
  const { when, isUnresolved, rest } = takeDueDate(
    clause.cut(...clause.findAll('phoneGiven')),
    scene.now,
  );
  const frame = rest.find('newRequest');
  const client = clientNameIn(rest, frame);
  if (!isClient(client?.name)) return [];

  const remainder = rest.cut(frame, client?.span);
  const opening = Math.min(frame?.from ?? Infinity, client?.span.from ?? Infinity);
  const draft: Draft<'request.create'> = {
    clientName: client && asName(client.name, limits.clientName),
    clientPhone: clause.first('phone'),
    description: readDescription(remainder.slice(opening)),
    dueAt: isUnresolved ? UNRESOLVED : when && newDeadline(when, scene.now),
  };
  return (frame ?? draft.description) ? propose('request.create', draft) : [];
}

/** "New request from…". */
export const readStatedRequest = (clause: Phrase, scene: Scene): VoiceAction[] =>
  clause.affirms('newRequest') ? readRequest(clause, scene, () => true) : [];

/** "Mrs Patel rang, she wants…". A member who wants something is no client. */
export function readReportedRequest(clause: Phrase, scene: Scene): VoiceAction[] {
  const isSure = clause.has('gotInTouch') || clause.has('clientNoun') || clause.first('phone');
  if (!clause.affirms('wants') && !(isSure && clause.has('enquires'))) return [];
  if (!isSure && clause.has('obligation')) return [];
  return readRequest(clause, scene, (name) => {
    if (!name || name.find('who', 'whole')) return false;
    const looksLikeName =
      name.length > 1 &&
      (name.tokens.every(isCapitalised) || clause.first('when') || clause.has('namedPersonWants'));
    return (
      isSure ||
      ((looksLikeName || name.has('nameTitle') || clause.has('clientLabel')) &&
        !clause.has('offTopic'))
    );
  });
}

/** "A customer called Ann Lee rang…" introduces a new client, even if it mentions a task's words. */
export function readNewClientRequest(clause: Phrase, scene: Scene): VoiceAction[] {
  const introducesClient = clause.has('clientLabel') && clause.has('gotInTouch');
  return introducesClient ? readReportedRequest(clause, scene) : [];
}
