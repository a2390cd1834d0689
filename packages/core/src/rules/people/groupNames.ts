import type { Group } from '../../entities/group';
import { fold } from '../../text/fold';

/** Chips, filters and voice commands identify a group by name, so the app refuses duplicates. */
export const isGroupNameTaken = (
  groups: readonly Group[],
  name: string,
  ignoredGroupId?: string,
): boolean =>
  groups.some((group) => group.id !== ignoredGroupId && fold(group.name) === fold(name));
