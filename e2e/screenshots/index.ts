// Pictures the screens that screens/ lists, and fails if any of them has a fault.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { en } from '../../apps/mobile/src/i18n/en';
import { es } from '../../apps/mobile/src/i18n/es';
import { accessibilityFaults } from '../support/accessibility';
import { type Demo, openDemo, startDemo } from '../support/demo';
import { settle, sizes } from '../support/device';
import { options } from './options';
import type { Scene, Screen } from './screen';

async function chosenScreens(): Promise<Screen[]> {
  const screens: Screen[] = [];
  for (const file of await readdir(new URL('screens', import.meta.url))) {
    const { default: listed } = await import(`./screens/${file}`);
    const isChosen = ({ name }: Screen) =>
      options.names.length === 0 ||
      options.names.some((start) => name.startsWith(start) || file.startsWith(start));
    screens.push(...listed.filter(isChosen));
  }
  return screens.map((screen) => ({ roles: ['manager', 'employee'], ...screen }));
}

/** An owner has every screen that a manager has, but is pictured on them only on request. */
const isFor = (role: string, { roles }: Screen): boolean =>
  roles.includes(role) || (Boolean(options.roles) && role === 'owner' && roles.includes('manager'));

function report(file: string, faults: string[]): void {
  console.log([file, ...new Set(faults)].join('\n  ✗ '));
  if (faults.length > 0) process.exitCode = 1;
}

async function picture(demo: Demo, screen: Screen, scene: Scene, name: string): Promise<void> {
  const { page, rows } = scene;
  await page.goto(typeof screen.path === 'string' ? screen.path : screen.path(rows));
  await settle(page);
  await screen.steps?.(scene);
  for (const colorScheme of options.themes) {
    const file = path.join(options.out, `${name}-${colorScheme}.png`);
    await page.emulateMedia({ colorScheme });
    await settle(page);
    await page.screenshot({ path: file });
    const faults = options.axe ? await accessibilityFaults(page) : [];
    report(file, [...demo.errors.splice(0), ...faults]);
  }
}

async function pictureAs(demo: Demo, role: string, screens: Screen[]): Promise<void> {
  const rows = role === 'guest' ? undefined : await (await demo.account(role)).pull();
  for (const language of options.languages) {
    const page = await demo.device(role, { language });
    const scene = { page, rows, words: { en, es }[language] };
    for (const size of options.sizes) {
      await page.setViewportSize({ ...sizes[size], height: options.height || sizes[size].height });
      for (const screen of screens) {
        const name = [screen.name, role, size, language].join('-');
        await picture(demo, screen, scene, name).catch((error) =>
          report(name, [error.message, ...demo.errors.splice(0)]),
        );
      }
    }
    await page.context().close();
  }
}

const screens = await chosenScreens();
const sittings = (options.roles || ['guest', 'owner', 'manager', 'employee'])
  .map((role) => ({ role, screens: screens.filter((screen) => isFor(role, screen)) }))
  .filter((sitting) => sitting.screens.length > 0);
if (sittings.length === 0) throw new Error('No screen has those names and roles.');

const demo = await (options.url ? openDemo(options.url) : startDemo());
try {
  for (const sitting of sittings) await pictureAs(demo, sitting.role, sitting.screens);
} finally {
  await demo.close();
}
