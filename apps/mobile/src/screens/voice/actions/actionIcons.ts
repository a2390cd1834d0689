import type { VoiceActionType } from '@crewlark/core';
import type { IconName, Tone } from '@/components/ui';

export const actionIcons: Record<VoiceActionType, { icon: IconName; tone: Tone }> = {
  'task.create': { icon: 'checkbox', tone: 'blue' },
  'task.update': { icon: 'create', tone: 'blue' },
  'task.postpone': { icon: 'time', tone: 'amber' },
  'task.status': { icon: 'checkmark-done', tone: 'green' },
  'request.create': { icon: 'file-tray', tone: 'blue' },
  'request.update': { icon: 'file-tray-full', tone: 'blue' },
  'shift.create': { icon: 'calendar', tone: 'blue' },
  'shift.update': { icon: 'calendar', tone: 'blue' },
  'shift.delete': { icon: 'trash', tone: 'red' },
  'shift.swap': { icon: 'swap-horizontal', tone: 'amber' },
  'shift.decline': { icon: 'close-circle', tone: 'red' },
  'group.create': { icon: 'albums', tone: 'green' },
  'group.rename': { icon: 'albums', tone: 'green' },
  'group.delete': { icon: 'trash', tone: 'red' },
  'group.addMember': { icon: 'person-add', tone: 'green' },
  'group.removeMember': { icon: 'person-remove', tone: 'red' },
};
