/** Joins the truthy `parts` with a middle dot: "Today · Kitchen". */
export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
