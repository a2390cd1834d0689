/** The URL that opens `path` in the installed app. Only a phone's browser has one. */
export const getAppLink: (path: string) => string | undefined = () => undefined;
