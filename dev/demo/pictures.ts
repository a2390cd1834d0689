import sharp from 'sharp';

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const box = (x: number, y: number, [width, height]: number[], fill: string, round = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;

const blot = (x: number, y: number, [rx, ry]: number[], fill: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" filter="url(#soft)"/>`;

const tiles = (
  id: string,
  [width = 0, height = 0]: number[],
  tile: string,
  grout: string,
): string =>
  `<pattern id="${id}" width="${width}" height="${height}" patternUnits="userSpaceOnUse">
     ${box(0, 0, [width, height], grout)}${box(2, 2, [width - 4, height - 4], tile, 3)}</pattern>`;

const cup = (x: number, y: number, fill: string): string =>
  `<circle cx="${x + 54}" cy="${y + 16}" r="10" fill="none" stroke="${fill}" stroke-width="5"/>
   <path d="M${x} ${y}h52q0 34-14 40h-24q-14-6-14-40" fill="${fill}"/>`;

const groupHead = (x: number): string =>
  `${box(x, 285, [84, 42], 'url(#steel)', 8)}${box(x + 10, 327, [64, 24], '#c3c9ce', 10)}
   <path d="M${x + 42} 338l-52 34" stroke="#4a2c1a" stroke-width="18" stroke-linecap="round"/>
   ${times(4, (key) => box(x - 2 + key * 23, 232, [18, 18], '#e9edf0', 9))}`;

export const coffeeMachine = `
  ${box(-50, -50, [900, 540], 'url(#wall)')}${box(-50, 470, [900, 200], '#a87646')}
  ${times(5, (plank) => box(-50, 492 + plank * 27, [900, 2], '#93653a'))}
  ${blot(400, 505, [300, 20], '#0008')}
  ${times(6, (index) => cup(180 + index * 74, 140, index % 2 ? '#2f6f68' : '#d9a05b'))}
  ${box(160, 260, [480, 190], '#565d64')}${box(175, 290, [450, 150], 'url(#steel)')}
  ${box(175, 290, [450, 150], '#0004')}${box(140, 180, [520, 110], '#b5352c', 18)}
  ${box(150, 186, [500, 12], '#fff3', 6)}${groupHead(232)}${groupHead(484)}
  <circle cx="400" cy="238" r="28" fill="#fafafa" stroke="#c3c9ce" stroke-width="7"/>
  <path d="M400 238l13-15" stroke="#222" stroke-width="3"/>
  <path d="M650 280q40 10 44 130" fill="none" stroke="#aab1b7" stroke-width="9" stroke-linecap="round"/>
  ${box(130, 436, [540, 62], 'url(#steel)', 10)}
  ${times(26, (slot) => box(152 + slot * 19.5, 444, [8, 20], '#40464c', 4))}`;

export const groupHeads = `<g transform="scale(2.2) translate(-110 -215)">${coffeeMachine}</g>`;

const foods = ['#d9534f', '#7fb24a', '#f0c94a', '#f3ead7', '#e58a3c', '#8b3a62', '#4f8f4a'];

const tub = (x: number, shelf: number, kind: number): string => {
  const height = 80 + (kind % 3) * 18;
  return `${box(x, shelf - height, [104, height], '#f4fafdcc', 10)}
    ${box(x + 6, shelf - height + 26, [92, height - 30], foods[kind % foods.length] ?? '', 8)}
    ${box(x - 4, shelf - height - 6, [112, 14], '#3b7dc4', 5)}${box(x + 26, shelf - 44, [52, 26], '#fff', 2)}
    ${box(x + 32, shelf - 37, [38, 3], '#556')}${box(x + 32, shelf - 29, [24, 3], '#556')}`;
};

export const coldRoom = `
  ${box(-50, -50, [900, 700], '#c4d2db')}${times(5, (seam) => box(seam * 190, -50, [3, 700], '#adbdc8'))}
  ${times(3, (row) => {
    const shelf = 190 + row * 200;
    return `${blot(400, shelf + 30, [380, 12], '#0005')}
      ${times(5, (place) => tub(78 + place * 134, shelf, row * 4 + place))}
      ${box(40, shelf, [720, 18], 'url(#steel)', 4)}`;
  })}
  ${box(30, -50, [18, 700], '#8d979f')}${box(752, -50, [18, 700], '#8d979f')}`;

export const cleanSink = `
  ${box(-50, -50, [900, 330], 'url(#wall)')}${box(-50, 260, [900, 400], '#3d4349')}
  ${box(110, 290, [580, 270], 'url(#steel)', 30)}${box(135, 312, [530, 226], '#8b949c', 40)}
  ${box(160, 350, [480, 180], '#b9c1c7', 50)}${blot(290, 410, [90, 16], '#fffa')}
  <ellipse cx="400" cy="450" rx="34" ry="22" fill="#3a4046" stroke="#e6eaed" stroke-width="9"/>
  <path d="M450 290V140q0-62-55-62t-55 62v34" fill="none" stroke="#98a1a8" stroke-width="24"/>
  <path d="M446 290V140q0-58-51-58t-59 58v34" fill="none" stroke="#eef1f3" stroke-width="6"/>
  ${box(600, 176, [56, 108], '#58b58b', 12)}${box(620, 146, [16, 32], '#fff', 3)}
  ${box(150, 250, [84, 32], '#f2cf45', 6)}${box(150, 242, [84, 12], '#3f7d4b', 4)}`;

export const stainedSink = `${cleanSink}
  ${times(9, (spot) => blot(220 + ((spot * 137) % 380), 385 + ((spot * 53) % 120), [16 + (spot % 4) * 8, 11], '#6b4526b0'))}`;

/** Gives a drawing the tilt and the falling light of a quick photo. */
export function photograph(drawing: string, tilt: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 800 600">
    <linearGradient id="steel" x2="0.15" y2="1">
      <stop stop-color="#f4f6f8"/><stop offset="0.55" stop-color="#aeb6bd"/><stop offset="1" stop-color="#d9dee2"/>
    </linearGradient>
    <radialGradient id="light" cx="0.42" cy="0.35" r="0.85">
      <stop stop-color="#fff6e0" stop-opacity="0.12"/><stop offset="0.5" stop-opacity="0"/>
      <stop offset="1" stop-opacity="0.42"/>
    </radialGradient>
    <filter id="soft" x="-1" y="-2" width="3" height="5"><feGaussianBlur stdDeviation="6"/></filter>
    ${tiles('wall', [96, 48], '#efeae1', '#d3ccc0')}
    <g transform="rotate(${tilt} 400 300)">${drawing}</g>${box(0, 0, [800, 600], 'url(#light)')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
