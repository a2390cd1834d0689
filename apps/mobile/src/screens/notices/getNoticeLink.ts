import type { Notice } from '@crewlark/core';
import type { Press } from '@/components/ui';
import type { Format } from '@/i18n';
import type { Nav } from '@/navigation';

/** Returns the link to `notice`'s subject. */
export function getNoticeLink(notice: Notice, nav: Nav, format: Format): Press {
  const { kind, taskId, requestId, shiftId, details } = notice;
  if (taskId) return nav.link('Task', { id: taskId });
  if (requestId) return nav.link('Request', { id: requestId });
  if (kind === 'points_awarded') {
    return nav.link('Statement', { month: format.dayOf(notice.createdAt).slice(0, 7) });
  }
  if (!shiftId) return nav.link('DaysOff');

  const isShiftRevoked = kind === 'shift_removed' || kind === 'swap_approved';
  const isAggregate = (details.count ?? 1) > 1;
  return isShiftRevoked || isAggregate
    ? nav.link('Shifts', { week: format.dayOf(details.startAt ?? notice.createdAt) })
    : nav.link('Shift', { id: shiftId });
}
