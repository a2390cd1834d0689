/** The Web Share API is missing from some desktop browsers, and from pages served over HTTP. */
export const hasShareSheet = (): boolean => 'share' in navigator;
