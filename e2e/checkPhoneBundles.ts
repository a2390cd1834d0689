// Runs after `npm run export:phones`, and fails if a bundle contains a stand-in or a test login.
import assert from 'node:assert/strict';
import { findDevMarkers, findStrings } from './support/devMarkers';

for (const platform of ['ios', 'android']) {
  const directory = `apps/mobile/.expo/phones/_expo/static/js/${platform}`;
  // This string is in every build, so finding it shows that the bundle's format is searchable.
  assert.deepEqual(await findStrings(directory, ['/auth/verify-code']), ['/auth/verify-code']);
  assert.deepEqual(await findDevMarkers(directory), []);
  console.log(`The ${platform} bundle contains no stand-in or test login.`);
}
