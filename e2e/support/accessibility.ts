import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { settle } from './device';

/** The serious and critical faults that axe finds on the page, one line for each element. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  // Text that is fading in would be taken for text of low contrast.
  await settle(page);
  const { violations } = await new AxeBuilder({ page })
    // Saves opening a second page, which only cross-origin frames need. The app has none.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) => nodes.map(({ html }) => `${id}: ${help}: ${html}`));
}
