// Runs after `expo export`: adds the service worker, and compressed copies for the server to send.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const BUILD = 'dist';

// The worker keeps only the app's files, and answers a page load with the app. These addresses
// belong to the server even when opened as a page: the API's, and any that names a file.
const serverAddresses = [
  /^\/(health|capabilities|me|sync)(\?|$)/,
  /^\/(auth|photos)\//,
  /^[^?]*\.\w+\/?(\?|$)/,
];

const { warnings } = await generateSW({
  swDest: path.join(BUILD, 'sw.js'),
  globDirectory: BUILD,
  globPatterns: ['**/*.{html,js,css,ttf,png,webmanifest}'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: serverAddresses,
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  skipWaiting: true,
  sourcemap: false,
});
// A file left out is only a warning to Workbox, but the app would not start offline without it.
if (warnings.length > 0) throw new Error(warnings.join('\n'));

async function compress(name: string): Promise<void> {
  const file = path.join(BUILD, name);
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const names = await readdir(BUILD, { recursive: true });
await Promise.all(names.filter((name) => /\.(js|css|ttf)$/.test(name)).map(compress));
