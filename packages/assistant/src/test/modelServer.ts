import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** A local server that answers as `respond` does, for the length of one test. */
export async function modelServer(respond) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push(new Response(await buffer(request), { headers: request.headers }));
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${server.address().port}/v1`, requests };
}

export const sends = (body) => (response) => response.end(JSON.stringify(body));

export const says = (content) => sends({ model: 'served', choices: [{ message: { content } }] });

export const answers = (answer) => says(JSON.stringify(answer));
