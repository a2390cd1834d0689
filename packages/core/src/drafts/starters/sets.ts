import type { Language } from '../../entities/fields';
import { templateFields, type TemplateFields } from '../../entities/template';
import { fold } from '../../text/fold';
import { building } from './building';
import { cafe } from './cafe';
import { cleaning } from './cleaning';
import { salon } from './salon';
import type { Words } from './starter';
import { workshop } from './workshop';

const sets = { cafe, salon, cleaning, building, workshop };

export type Trade = keyof typeof sets;
export const trades = Object.keys(sets) as Trade[];

export interface StarterOffer {
  template: TemplateFields;
  /** The workspace has a template of this name, in either language. */
  added: boolean;
}

export function starterSet(
  trade: Trade,
  language: Language,
  existing: readonly { title: string }[],
): StarterOffer[] {
  const titles = new Set(existing.map(({ title }) => fold(title)));
  const worded = ([en, es]: Words): string => ({ en, es })[language];
  return sets[trade].map(({ title, checklist, ...settings }) => ({
    template: templateFields.parse({
      ...settings,
      title: worded(title),
      checklist: checklist.map(worded),
    }),
    added: title.some((name) => titles.has(fold(name))),
  }));
}
