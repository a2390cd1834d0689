/** `path` starts with a slash. The scheme is the one in app.config.ts. */
export function getAppLink(path: string): string | undefined {
  const isPhone = /Android|iPhone|iPad/.test(navigator.userAgent);
  return isPhone ? `crewlark:/${path}` : undefined;
}
