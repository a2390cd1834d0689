import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to `targetUrl`, so that a test can simulate an outage of the target. */
export async function startTcpProxy(targetUrl, defaultPort) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set();
  let isEnabled = true;

  const proxy = createServer((socket) => {
    if (!isEnabled) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  function startOutage() {
    isEnabled = false;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    startOutage,
    endOutage: () => void (isEnabled = true),
    close() {
      startOutage();
      proxy.close();
    },
  };
}
