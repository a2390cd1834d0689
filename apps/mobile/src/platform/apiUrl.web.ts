/** The server serves the web build itself. */
export const apiUrl = (): string => window.location.origin;
