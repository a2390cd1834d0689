// `npm run dev`: the dev server and Expo, side by side.
import { cp } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import concurrently, { type Command } from 'concurrently';
import getPort from 'get-port';
import { databaseUrl, ensureDatabase } from './database';
import { demoPeople } from './demo/people';

const root = path.join(import.meta.dirname, '..');
const appPort = Number(process.env.DEV_PORT || 8081);
const serverPort = appPort + 1;
const shared = process.env.DEV_NETWORK !== 'off';
const networkHost = Object.values(shared ? networkInterfaces() : {})
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

for (const port of [appPort, serverPort]) {
  if ((await getPort({ port })) === port) continue;
  stop(`Port ${port} is in use. Set DEV_PORT to the first of two free ports.`);
}
await ensureDatabase(databaseUrl).catch((error: Error) => stop(error.message));

// Expo takes its page and icons only from inside the project that it serves.
const publicFolder = '.expo/public';
await cp(path.join(root, 'apps/mobile/public'), path.join(root, 'dev', publicFolder), {
  recursive: true,
});

const { commands, result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false dev/server/index.ts',
      cwd: root,
      env: {
        PORT: serverPort,
        HOST: shared ? '0.0.0.0' : '127.0.0.1',
        PUBLIC_URL: `http://localhost:${appPort}`,
      },
    },
    {
      name: 'app',
      command: `expo start --web --port ${appPort} ${shared ? '--lan' : '--localhost'}`,
      cwd: import.meta.dirname,
      env: {
        EXPO_PUBLIC_DEV_SERVER_PORT: serverPort,
        EXPO_PUBLIC_FOLDER: publicFolder,
        // Together these keep Expo from opening windows, downloading tools and calling home.
        BROWSER: 'none',
        EXPO_OFFLINE: 1,
        EXPO_NO_TELEMETRY: 1,
        EXPO_UNSTABLE_HEADLESS: 1,
      },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['blue', 'green'] },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

// The server answers before the demo is seeded, so its own word is the sign, as is Expo's.
const ready = ({ stdout }: Command): Promise<void> =>
  new Promise((resolve) => {
    stdout.subscribe((text) => /is listening|Waiting on/.test(String(text)) && resolve());
  });
await Promise.all(commands.map(ready));

const onPhone = `http://${networkHost}:${appPort}, or exp://${networkHost}:${appPort} in Expo Go`;
console.log(
  [
    `\nCrewlark is running at http://localhost:${appPort}`,
    ...(networkHost ? [`On a phone on this network: ${onPhone}`] : []),
    '\nSign in as:',
    ...Object.values(demoPeople).map(({ email, role }) => `  ${email.padEnd(22)}${role}`),
    `\nSign-in codes are printed here, and listed at http://localhost:${serverPort}/dev/mail\n`,
  ].join('\n'),
);
