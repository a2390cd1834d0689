import type { Edit } from '../contract/sync';
import { type Entity, isPlainField } from '../entities/registry';

/** Edits of one row that take effect together, by field name. */
export interface RowEdits {
  entity: Entity;
  id: string;
  edits: Map<string, Edit>;
}

/**
 * A plain field or `created` joins its row's latest group. An intent keeps its position, because
 * it depends on earlier edits of other rows. A repeated field starts a new group, so that one
 * change can start a task and then complete it.
 */
function groupByRow(edits: readonly Edit[]): RowEdits[] {
  const groups: RowEdits[] = [];
  const latestGroupById = new Map<string, RowEdits>();
  for (const edit of edits) {
    const { entity, id, field } = edit;
    const isIntent = field !== 'created' && !isPlainField(entity, field);
    let group = isIntent ? groups.at(-1) : latestGroupById.get(id);
    if (group?.entity !== entity || group.id !== id || group.edits.has(field)) {
      group = { entity, id, edits: new Map() };
      groups.push(group);
      latestGroupById.set(id, group);
    }
    group.edits.set(field, edit);
  }
  return groups;
}

/** A stable topological sort: a row is created before any group that edits or references it. */
function sortByDependency(groups: readonly RowEdits[]): RowEdits[] {
  const creations = groups.filter(({ edits }) => edits.has('created'));
  const creationById = new Map(creations.map((group) => [group.id, group]));
  const visited = new Set<RowEdits>();
  const sorted: RowEdits[] = [];

  function visitGroup(group: RowEdits | undefined): void {
    if (!group || visited.has(group)) return;
    visited.add(group);
    visitGroup(creationById.get(group.id));
    for (const { value } of group.edits.values()) {
      if (typeof value === 'string') visitGroup(creationById.get(value.toLowerCase()));
    }
    sorted.push(group);
  }

  groups.forEach(visitGroup);
  return sorted;
}

/** Splits the `edits` of one change into groups, in the order in which rules must apply them. */
export const groupEdits = (edits: readonly Edit[]): RowEdits[] =>
  sortByDependency(groupByRow(edits));
