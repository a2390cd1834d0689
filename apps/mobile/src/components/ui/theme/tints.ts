import { tones } from '@crewlark/theme';
import { makeStyles, styleEach } from './theme';

/** Each tone's tint, as a background. */
export const useTints = makeStyles((colors) =>
  styleEach(tones, (tone) => ({ backgroundColor: colors.tones[tone].tint })),
);
