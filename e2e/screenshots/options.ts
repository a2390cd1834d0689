import { parseArgs } from 'node:util';
import { languages, roles } from '@crewlark/core';
import { sizes } from '../support/device';

const usage = `npm run screenshots -- [names] [options]

  names       Only the screens whose name or feature starts with one of these
  --role      owner, manager, employee, guest    (default: those that each screen lists)
  --size      narrow (320 px), phone, wide       (default: phone,wide)
  --theme     light, dark                        (default: light,dark)
  --language  en, es                             (default: en)
  --height    A taller window in px, to see all of a long screen
  --axe       Also check accessibility
  --url       The address of a running "npm run dev". Without it, one is started
  --out       The folder for the pictures        (default: screenshots)`;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    role: { type: 'string' },
    size: { type: 'string', default: 'phone,wide' },
    theme: { type: 'string', default: 'light,dark' },
    language: { type: 'string', default: 'en' },
    height: { type: 'string' },
    axe: { type: 'boolean' },
    url: { type: 'string' },
    out: { type: 'string', default: 'screenshots' },
    help: { type: 'boolean' },
  },
});

function stop(message: string, status: number): never {
  console.log(message);
  process.exit(status);
}

const pick = <Choice extends string>(list: string, choices: readonly Choice[]): Choice[] =>
  list
    .split(',')
    .map((word) => choices.find((c) => c === word) ?? stop(`Unknown "${word}".\n\n${usage}`, 1));

if (values.help) stop(usage, 0);

export const options = {
  names: positionals,
  roles: values.role && pick(values.role, [...roles, 'guest']),
  sizes: pick(values.size, Object.keys(sizes) as (keyof typeof sizes)[]),
  themes: pick(values.theme, ['light', 'dark']),
  languages: pick(values.language, languages),
  height: Number(values.height),
  axe: values.axe,
  url: values.url,
  out: values.out,
};
