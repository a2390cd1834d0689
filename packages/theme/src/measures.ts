/** The gaps that layouts may use. */
export const spaces = [0, 2, 4, 8, 12, 16, 20, 24, 32] as const;
export type Space = (typeof spaces)[number];

export const radii = { small: 8, control: 12, card: 16, sheet: 20, round: 999 } as const;

export const measures = {
  /** The least size of anything that can be tapped. */
  target: 44,
  control: 48,
  margin: 16,
  wideMargin: 32,
  /** From this width the tabs become a side bar, and lists open their detail beside them. */
  wide: 900,
  sideBar: 232,
  readable: 720,
  dialog: 460,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.05)',
  raised: '0 1px 3px rgba(15, 23, 42, 0.16)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.24)',
  glow: '0 6px 16px rgba(0, 122, 223, 0.35)',
} as const;
