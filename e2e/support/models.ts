import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * What the stand-in answers: `transcript` to a recording, and any other key to the question whose
 * schema has that name. An Error is answered with status 500, and a promise once it settles.
 */
export type ModelScript = Record<string, unknown>;

const usualScript: ModelScript = {
  verdict: { verdict: 'pass', confidence: 0.9, reason: 'The photo shows the work finished.' },
  transcript: 'Create task clean terrace for tomorrow',
};

/** A local stand-in for a chat-completions server and a transcription server. */
export async function startModels() {
  let script = usualScript;

  async function answerTo(name: string) {
    const answer = await (script[name] ?? new Error(`The test has not scripted "${name}"`));
    if (answer instanceof Error) throw answer;
    return answer;
  }

  async function reply(path: string, body: Buffer) {
    if (path === '/speech') return { text: await answerTo('transcript') };
    const answer = await answerTo(JSON.parse(body.toString()).response_format.json_schema.name);
    return { choices: [{ message: { content: JSON.stringify(answer) } }] };
  }

  const server = createServer((request, response) => {
    response.setHeader('Content-Type', 'application/json');
    buffer(request)
      .then((body) => reply(request.url, body))
      .then((answer) => response.end(JSON.stringify(answer)))
      .catch((error) => response.writeHead(500).end(JSON.stringify({ error: error.message })));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    settings: {
      MODEL_URL: `${url}/chat`,
      MODEL_NAME: 'stand-in',
      SPEECH_URL: `${url}/speech`,
      SPEECH_MODEL: 'stand-in',
    },
    newScript: (): ModelScript => (script = { ...usualScript }),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
