// Draws every icon of the app from assets/lark.svg. Run it after changing the mark.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const grounds = {
  none: '',
  square: '<rect width="100" height="100" fill="url(#sky)" />',
  rounded: '<rect width="100" height="100" rx="23" fill="url(#sky)" />',
  round: '<circle cx="50" cy="50" r="50" fill="url(#sky)" />',
};

interface Icon {
  pixels: number;
  ground: keyof typeof grounds;
  /** The lark's width, in percent of the icon's. */
  lark: number;
}

// Launchers may cut an adaptive icon to a circle 61% as wide, and a maskable one to 80%.
const icons: Record<string, Icon> = {
  'assets/icon.png': { pixels: 1024, ground: 'square', lark: 70 },
  'assets/adaptive-foreground.png': { pixels: 1024, ground: 'none', lark: 46 },
  'assets/adaptive-background.png': { pixels: 1024, ground: 'square', lark: 0 },
  'assets/splash.png': { pixels: 512, ground: 'round', lark: 64 },
  'assets/lark.png': { pixels: 176, ground: 'none', lark: 100 },
  'assets/mark.png': { pixels: 256, ground: 'rounded', lark: 70 },
  'public/favicon.png': { pixels: 64, ground: 'rounded', lark: 84 },
  'public/apple-touch-icon.png': { pixels: 180, ground: 'square', lark: 70 },
  'public/icon-192.png': { pixels: 192, ground: 'rounded', lark: 70 },
  'public/icon-512.png': { pixels: 512, ground: 'rounded', lark: 70 },
  'public/icon-maskable-192.png': { pixels: 192, ground: 'square', lark: 60 },
  'public/icon-maskable-512.png': { pixels: 512, ground: 'square', lark: 60 },
};

const mark = await readFile('assets/lark.svg', 'utf8');

function draw({ pixels, ground, lark }: Icon): Buffer {
  const margin = (100 - lark) / 2;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">
      <linearGradient id="sky" x2="1" y2="1">
        <stop offset="0.2" stop-color="#007adf" />
        <stop offset="1" stop-color="#00c9a7" />
      </linearGradient>
      ${grounds[ground]}
      <svg x="${margin}" y="${margin}" width="${lark}" height="${lark}">${mark}</svg>
    </svg>`);
}

for (const [file, icon] of Object.entries(icons)) {
  // The App Store refuses an icon with an alpha channel.
  const opaque = icon.ground === 'square';
  await sharp(draw(icon)).flatten(opaque).png({ compressionLevel: 9 }).toFile(file);
}
