export { getDeadline } from './deadlines';
export { goOffline, goOnline, restart } from './device';
export { expect, test } from './fixtures';
export { getButton, getLink, getVisibleText, selectMenuItem } from './locators';
export { signIn } from './signIn';
export { newEmail, ZONE } from './team';
