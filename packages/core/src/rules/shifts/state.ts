import type { Shift, ShiftStatus } from '../../entities/shift';
import type { Instant } from '../../time/instants';

export const needsCover = ({ status }: Pick<Shift, 'status'>): boolean =>
  status === 'swap_requested' || status === 'declined';

/** A declined shift counts for neither overlap nor hours. */
export const isWorked = ({ status }: Pick<Shift, 'status'>): boolean => status !== 'declined';

/** A shift is done once it has ended, whether or not the server has said so yet. */
export const shiftStatusAt = (shift: Shift, now: Instant): ShiftStatus =>
  isWorked(shift) && shift.endAt <= now ? 'done' : shift.status;
