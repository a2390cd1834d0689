import { limits, type VoiceAction } from '@crewlark/core';
import { likeness } from '../../names/likeness';
import type { Mention } from '../../names/mentions';
import { clientsIn, workIn } from '../../names/work';
import { anyRequest, withIds } from '../../proposals/candidates';
import { type Draft, propose, saysAnything } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import { asName, asSentence, ownWords } from '../freeText';
import { inferStatusFromTense, readStatus } from '../progress';
import { isRemarkAbout } from '../remarks';
import { readReschedule } from '../reschedule';
import { selectSubjects } from '../subjects';

const bestScore = (mentions: Mention[]): number =>
  Math.max(0, ...mentions.map(({ score }) => score));

/** Requests are named by their client, by what they are about, or by both. */
function findRequests(clause: Phrase, { directory }: Scene): Mention[] {
  const isStated = clause.has('requestNoun');
  if (!isStated && clause.has('surelyTask')) return [];
  const clients = clientsIn(clause, directory('clients')).filter(
    ({ span }) => isStated || span.inside.text !== ' @member',
  );
  const topics = workIn(clause, directory('requests'));
  const mentions = clients.length > 0 ? clients : topics;
  if (mentions.length === 0) return [];
  // An unknown caller who shares one word with a description makes a new request.
  const isNewCaller = clients.length === 0 && clause.has('gotInTouch') && clause.has('wants');
  if (isNewCaller && bestScore(topics) <= likeness.same) return [];

  const lead =
    bestScore(clients) * 2 +
    bestScore(topics) -
    bestScore(
      workIn(clause, directory('tasks')).map((task) =>
        clients.some(({ span }) => span.overlaps(task.span))
          ? { ...task, score: task.score * 2 }
          : task,
      ),
    );
  if (lead <= 0 && !clause.has('surelyRequest')) return [];
  const onTopic = new Set(topics.flatMap(({ meaning }) => meaning));
  return selectSubjects(mentions).map((mention) => {
    const meaning = mention.meaning.filter((id) => onTopic.has(id));
    return meaning.length > 0 ? { ...mention, meaning } : mention;
  });
}

function textEditIn(phrase: Phrase): Draft<'request.update'> | undefined {
  const name = phrase.affirms('newClientName')?.after;
  if (name) return { clientName: asName(ownWords(name), limits.clientName) };
  const description = phrase.affirms('newDescription')?.after;
  return (
    description && { description: asSentence(ownWords(description).raw, limits.requestDescription) }
  );
}

/** Changes the date, status, phone, name or description of the requests that a clause names. */
export function readRequestChange(clause: Phrase, scene: Scene): VoiceAction[] {
  const subjects = findRequests(clause, scene);
  if (subjects.length === 0) return [];
  const phrase = clause.tag('request', subjects).trimStart('preamble');
  const textEdit = textEditIn(phrase);
  const namesField = textEdit ?? phrase.first('phone');
  if (!namesField && isRemarkAbout(phrase, 'request', scene.directory('requests'))) return [];
  const to = textEdit ? undefined : readReschedule(phrase, scene.now)?.to;
  const [request] = withIds(scene.requests, subjects[0]?.meaning ?? []);
  const status = readStatus(phrase) ?? inferStatusFromTense(phrase, request?.description ?? '');
  const edits = textEdit ?? {
    clientPhone: phrase.all('phone').at(-1),
    status: to ? undefined : status,
  };
  if (!to && !saysAnything(edits)) return [];
  return subjects.flatMap(({ meaning }) => {
    const requestId = anyRequest(meaning, scene, to && (({ dueAt }) => ({ dueAt: to(dueAt) })));
    return propose('request.update', { requestId, ...edits });
  });
}
