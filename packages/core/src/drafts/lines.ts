const lineBreak = /[\n\r\v\u2028\u2029]/;

// A dash or a number is a marker only before a space, so "-18 °C" and "1.5 litres" stay whole.
const bullet = /^(?:[•◦▪▫‣⁃●○■□·☐☑☒✓✔✅]\ufe0f?|(?:[-–—*+]|\(?\d{1,3}(?:\.-|[.)]))(?=\s|$))\s*/;
const tickBox = /^\[[ x]?\]\s*/i;

export const hasLineBreak = (text: string): boolean => lineBreak.test(text);

/** The lines of a pasted list, without their bullets, numbers and tick boxes. */
export const listLines = (text: string): string[] =>
  text
    .split(lineBreak)
    .map((line) => line.trim().replace(bullet, '').replace(tickBox, '').replaceAll('\t', ' '))
    .filter((line) => line !== '');
