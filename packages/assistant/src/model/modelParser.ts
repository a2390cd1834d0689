import { type CommandParser, timeOf } from '@crewlark/core';
import { createChatClient } from '../clients/chat';
import type { Endpoint } from '../clients/endpoint';
import { type Scene, sceneOf } from '../proposals/scene';
import { instructions, modelAnswer } from './answer';
import { resolve } from './resolve';

/** Keeps the prompt within a small model's window. Names beyond it are still matched. */
const NAMES_LISTED = 60;

function briefing(transcript: string, scene: Scene): object {
  const { now, members, groups, tasks, requests } = scene;
  const weekday = new Date(now.instant).toLocaleString('en', {
    weekday: 'long',
    timeZone: now.timezone,
  });
  return {
    now: `${weekday} ${now.today}T${timeOf(now.instant, now.timezone)}`,
    speaker: members.find(({ id }) => id === scene.speakerId)?.displayName,
    members: members.slice(0, NAMES_LISTED).map(({ displayName }) => displayName),
    groups: groups.slice(0, NAMES_LISTED).map(({ name }) => name),
    tasks: tasks.slice(0, NAMES_LISTED).map(({ title }) => title),
    clients: requests.slice(0, NAMES_LISTED).map(({ clientName }) => clientName),
    transcript,
  };
}

/** Asks a model what was meant. It sees and gives only names, and a bad answer is a `ModelError`. */
export function createModelParser(endpoint: Endpoint): CommandParser {
  const chat = createChatClient(endpoint);
  return {
    async parse(transcript, context) {
      const scene = sceneOf(context);
      const data = briefing(transcript, scene);
      const { answer } = await chat.ask({
        name: 'actions',
        schema: modelAnswer,
        instructions,
        data,
      });
      return answer.actions.flatMap((action) => resolve(action, scene));
    },
  };
}
