export type Scheme = 'light' | 'dark';

/** Each tone has one meaning throughout the product: see LOOK.md. */
export const tones = ['neutral', 'blue', 'amber', 'green', 'red', 'violet'] as const;
export type Tone = (typeof tones)[number];

export interface Palette {
  page: string;
  card: string;
  text: string;
  quiet: string;
  outline: string;
  /** The outline of something that takes input. */
  fieldOutline: string;
  soft: string;
  /** A surface that sits on `soft`. */
  raised: string;
  hover: string;
  scrim: string;
  /** `ink` is readable on its own `tint`, on a card and on the page. */
  tones: Record<Tone, { ink: string; tint: string }>;
}

/** The same in light and dark. */
export const brand = {
  blue: '#007adf',
  accent: '#00c9a7',
  fill: '#0070ce',
  dangerFill: '#d42222',
  onFill: '#ffffff',
  onFillFaint: 'rgba(255, 255, 255, 0.3)',
  shadeOnFill: 'rgba(0, 0, 0, 0.25)',
  /** Dark enough at every stop to carry white text. */
  deepGradient: ['#0063bd', '#0070ce', '#00806f'],
  /** For fills that carry an icon at most. */
  brightGradient: ['#007adf', '#00c9a7'],
  /** They tell groups apart and mean nothing. Each carries an icon at most. */
  groupGradients: [
    ['#007adf', '#4db8ff'],
    ['#00997f', '#2dd4bf'],
    ['#7c3aed', '#b197fc'],
    ['#ea580c', '#fbb040'],
    ['#db2777', '#f78fb3'],
    ['#4f46e5', '#8ea2fb'],
  ],
} as const;

/** Chart fills. Each has a contrast of at least 3 on a card, in light and dark. */
export const chartColors = {
  green: '#00a085',
  blue: brand.blue,
  amber: '#d97f06',
  red: '#e0393e',
} as const;

export const palettes: Record<Scheme, Palette> = {
  light: {
    page: '#f7f9fc',
    card: '#ffffff',
    text: '#0f172a',
    quiet: '#5b6b80',
    outline: '#e2e8f0',
    fieldOutline: '#c3cedc',
    soft: '#eef2f7',
    raised: '#ffffff',
    hover: 'rgba(91, 107, 128, 0.08)',
    scrim: 'rgba(15, 23, 42, 0.5)',
    tones: {
      neutral: { ink: '#526177', tint: '#eef2f7' },
      blue: { ink: '#005fb0', tint: '#e3f1ff' },
      amber: { ink: '#92400e', tint: '#fef3d7' },
      green: { ink: '#06694a', tint: '#d9f8ec' },
      red: { ink: '#b91c1c', tint: '#fee8e8' },
      violet: { ink: '#6d28d9', tint: '#efe8ff' },
    },
  },
  dark: {
    page: '#121417',
    card: '#1d2025',
    text: '#f5f7fa',
    quiet: '#9aa8ba',
    outline: '#2f343c',
    fieldOutline: '#474f5b',
    soft: '#272b32',
    raised: '#3a404a',
    hover: 'rgba(154, 168, 186, 0.08)',
    scrim: 'rgba(0, 0, 0, 0.65)',
    tones: {
      neutral: { ink: '#aab6c6', tint: '#272b32' },
      blue: { ink: '#6cbcff', tint: '#12304d' },
      amber: { ink: '#fcd34d', tint: '#3d2f10' },
      green: { ink: '#5eead4', tint: '#0f3a33' },
      red: { ink: '#fca5a5', tint: '#431c1e' },
      violet: { ink: '#c4b5fd', tint: '#2e2452' },
    },
  },
};
