/** An installed app already starts offline, so phones have nothing to register. */
export function registerServiceWorker(): void {}
