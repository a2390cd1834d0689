import { describe, expect, it } from 'vitest';
import { brand, palettes } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function expectReadable(ink, grounds) {
  for (const ground of grounds) {
    const [darker, lighter] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
    expect((lighter + 0.05) / (darker + 0.05), `${ink} on ${ground}`).toBeGreaterThanOrEqual(4.5);
  }
}

describe('text keeps a contrast of 4.5', () => {
  it.each(Object.entries(palettes))('in %s', (_, { text, quiet, page, card, soft, tones }) => {
    const tints = Object.values(tones).map(({ tint }) => tint);
    expectReadable(text, [page, card, soft, ...tints]);
    expectReadable(quiet, [page, card, soft, ...tints]);
    for (const { ink, tint } of Object.values(tones)) expectReadable(ink, [page, card, tint]);
  });

  it('on the brand fills', () => {
    expectReadable(brand.onFill, [brand.fill, brand.dangerFill, ...brand.deepGradient]);
  });
});
