import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const passedOn = ['authorization', 'content-type', 'x-workspace-id'];

/**
 * The network between one device and the server. For each call, `network.fate(call)` may answer
 * 'lost', 'reply lost', 'repeated', a `{status, body}` of its own, or take its time. `afterReply`
 * is awaited once the server has answered. Sockets do not get through.
 */
export async function createNetwork(serverUrl) {
  const network = { offline: false, calls: [], fate: () => undefined, afterReply: () => undefined };

  async function carry(request, response) {
    const body = await buffer(request);
    const call = `${request.method} ${request.url.split('?')[0]}`;
    const fate = network.offline ? 'lost' : await network.fate(call, body);
    if (fate === 'lost') return response.destroy();
    network.calls.push(call);
    if (fate?.status) return response.writeHead(fate.status).end(fate.body);

    const headers = Object.entries(request.headers).filter(([name]) => passedOn.includes(name));
    const send = async () => {
      const reply = await fetch(serverUrl + request.url, {
        method: request.method,
        headers,
        body: body.length > 0 ? body : undefined,
      });
      const type = reply.headers.get('content-type') ?? '';
      return { status: reply.status, type, body: Buffer.from(await reply.arrayBuffer()) };
    };
    const [reply] = await Promise.all(fate === 'repeated' ? [send(), send()] : [send()]);
    await network.afterReply(call);
    if (fate === 'reply lost') return response.destroy();
    response.writeHead(reply.status, { 'content-type': reply.type }).end(reply.body);
  }

  const pendingRequests = new Set();
  const proxy = createServer((request, response) => {
    const carried = carry(request, response).catch(() => response.destroy());
    pendingRequests.add(carried);
    void carried.then(() => pendingRequests.delete(carried));
  });
  proxy.on('upgrade', (_, socket) => socket.destroy());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(network, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Resolves once the server has answered every forwarded request. */
    waitUntilIdle: () => Promise.all(pendingRequests),
    async close() {
      proxy.close().closeAllConnections();
      await Promise.all(pendingRequests);
    },
  });
}
