import type { TaskDraft } from '@crewlark/core';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui';
import type { TextKey } from '@/i18n';
import type { DetailProps } from './detailProps';
import { GroupField, RequestField } from './linkFields';
import {
  ChecklistField,
  DescriptionField,
  PhotoField,
  PointsField,
  PriorityField,
} from './plainFields';
import { RepeatField } from './RepeatField';
import { SubtasksField } from './SubtasksField';

interface Detail {
  label: TextKey;
  icon: IconName;
  Editor: ComponentType<DetailProps>;
  /** The answer that asking for the detail most likely means. */
  usual?: TaskDraft[keyof TaskDraft];
}

/** The parts of a task that stay one tap away until they are used. */
export const details = {
  description: { label: 'taskForm.description', icon: 'reorder-three', Editor: DescriptionField },
  checklist: {
    label: 'taskForm.checklist.label',
    icon: 'checkbox-outline',
    Editor: ChecklistField,
  },
  subtasks: { label: 'taskForm.subtasks.label', icon: 'git-branch-outline', Editor: SubtasksField },
  groupId: { label: 'taskForm.group', icon: 'albums-outline', Editor: GroupField },
  priority: { label: 'taskForm.priority.label', icon: 'flag-outline', Editor: PriorityField },
  repeatRule: { label: 'taskForm.repeat.label', icon: 'repeat', Editor: RepeatField },
  photoRequired: {
    label: 'taskForm.photo',
    icon: 'camera-outline',
    Editor: PhotoField,
    usual: true,
  },
  bonusPoints: { label: 'taskForm.points', icon: 'star-outline', Editor: PointsField, usual: 5 },
  requestId: { label: 'taskForm.request', icon: 'file-tray-outline', Editor: RequestField },
} satisfies Partial<Record<keyof TaskDraft, Detail>>;

export type DetailName = keyof typeof details;

interface Situation {
  manages: boolean;
  isSubtask: boolean;
  inReview: boolean;
}

export function offeredDetails({ manages, isSubtask, inReview }: Situation): DetailName[] {
  const offered: Record<DetailName, boolean> = {
    description: true,
    checklist: !inReview,
    subtasks: manages && !isSubtask && !inReview,
    groupId: manages,
    priority: true,
    repeatRule: !isSubtask,
    photoRequired: manages,
    bonusPoints: manages,
    requestId: manages,
  };
  return (Object.keys(details) as DetailName[]).filter((name) => offered[name]);
}
