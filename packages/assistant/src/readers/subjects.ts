import type { Mention } from '../names/mentions';

/**
 * The mentions that a command is about: the best one, and those listed with it. In "cancel the
 * milk, the freezer is full", the freezer is only talk.
 */
export function selectSubjects(mentions: Mention[]): Mention[] {
  const getWeight = ({ span, score }: Mention): number => {
    if (span.leadIn.concat(span.followOn.slice(0, 3)).has('renaming')) return 100 - span.from;
    return score + (span.leadIn.slice(-5).has('commandVerb') ? 2 : 0);
  };
  const [best] = mentions.toSorted((a, b) => getWeight(b) - getWeight(a));

  const lists: Mention[][] = [];
  for (const mention of mentions) {
    const list = lists.at(-1) ?? [];
    const last = list.at(-1)?.span;
    const between = last && mention.span.before.slice(last.to);
    const isListed =
      between?.find('listJoint', 'whole') &&
      (between.has('conjunction') || mention.span.followOn.has('conjunction'));
    if (isListed) list.push(mention);
    else lists.push([mention]);
  }
  return lists.find((list) => best && list.includes(best)) ?? [];
}
