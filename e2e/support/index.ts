export { goOffline, goOnline, restart } from './device';
export { expect, test } from './fixtures';
export { signIn } from './signIn';
export { newEmail, ZONE } from './team';
