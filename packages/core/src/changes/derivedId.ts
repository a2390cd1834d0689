import { parse, v5 } from 'uuid';

// Stored ids depend on this value.
const namespace = parse('6f1b5c0e-8a4d-4f57-9c3b-2d7e41a9b680');

/** The id of a row that a rule makes. Phone and server derive the same one from its cause. */
export const derivedId = (...cause: (string | number)[]): string => v5(cause.join('/'), namespace);
