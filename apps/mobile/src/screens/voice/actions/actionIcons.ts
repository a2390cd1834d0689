import type { VoiceActionType } from '@crewlark/core';
import type { IconName, Tone } from '@/components/ui';

export const actionIcons: Record<VoiceActionType, { icon: IconName; tone: Tone }> = {
  'task.create': { icon: 'checkbox', tone: 'blue' },
  'task.update': { icon: 'create', tone: 'blue' },
  'task.postpone': { icon: 'time', tone: 'amber' },
  'task.status': { icon: 'checkmark-done', tone: 'green' },
  'request.create': { icon: 'file-tray', tone: 'amber' },
  'request.update': { icon: 'file-tray-full', tone: 'amber' },
  'shift.create': { icon: 'calendar', tone: 'violet' },
  'shift.update': { icon: 'calendar', tone: 'violet' },
  'shift.delete': { icon: 'trash', tone: 'red' },
  'shift.swap': { icon: 'swap-horizontal', tone: 'violet' },
  'shift.decline': { icon: 'close-circle', tone: 'red' },
  'group.create': { icon: 'people', tone: 'green' },
  'group.rename': { icon: 'people', tone: 'green' },
  'group.delete': { icon: 'trash', tone: 'red' },
  'group.addMember': { icon: 'person-add', tone: 'green' },
  'group.removeMember': { icon: 'person-remove', tone: 'red' },
};
