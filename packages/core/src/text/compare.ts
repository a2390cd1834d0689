/** Orders by code unit, which suits instants, days and ids. Names want `localeCompare`. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);
