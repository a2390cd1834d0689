import type { en } from './en';

type Worded<T> = { [Key in keyof T]: T[Key] extends string ? string : Worded<T[Key]> };

/** A feature's words in another language: exactly the keys that English has. */
export type Translation<Feature extends keyof typeof en> = Worded<(typeof en)[Feature]>;
