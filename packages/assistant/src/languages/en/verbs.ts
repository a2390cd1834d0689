import { wordsIn } from '../wordLists';

export const workVerbs = wordsIn(`
  adjust air answer apply archive arrange assemble audit back bag bake balance bank bleach bleed
  blow board boil book box brew brief bring brush buff build buy calibrate call carry cash caulk
  change charge chase check chill chop chuck clean clear close coat collect confirm connect
  contact cook copy count cover cut decorate deep defrost degrease deliver demolish deposit
  descale design dig disinfect dismantle dispose do draft drain draw drill drive drop dry dump
  dust email empty feed fetch file fill finalise find finish fit fix flush fold follow freeze fuel
  gather glaze glue grease grind grout hang haul hire hoover hose inspect install insulate
  interview invoice iron label launder lay level load lock look lubricate mail make marinate
  measure meet mend mix mop mount move mow oil open order organise organize pack paint patch pay
  peel phone photograph pick plan plant plaster polish post pour prep prepare press pressure price
  prime print prune pump purchase put quote rake rearrange rebuild reconcile recycle redo refill
  refit refresh refuel register remove renew reorder repaint repair replace reply research reset
  restock return review rewire ring rinse roll rotate run sand sanitise sanitize scan scrape scrub
  seal send serve service set shampoo sharpen ship shovel show shred sign slice sort speak spray
  stack steam sterilise sterilize stock store strip submit swap sweep take talk teach test text
  throw tidy tighten tile top touch train trim tune turn unblock unclog unload unlock unpack
  update upload vacuum varnish visit wash water wax weed weigh weld wipe wire wrap write
`);

const irregular = new Map(
  Object.entries({
    sent: 'send',
    bought: 'buy',
    paid: 'pay',
    swept: 'sweep',
    made: 'make',
    took: 'take',
    taken: 'take',
    wrote: 'write',
    written: 'write',
    built: 'build',
    hung: 'hang',
    dug: 'dig',
    laid: 'lay',
    fed: 'feed',
    brought: 'bring',
    threw: 'throw',
    thrown: 'throw',
    rang: 'ring',
    shelves: 'shelf',
    knives: 'knife',
  }),
);

export const stem = (word: string): string =>
  (irregular.get(word) ?? word)
    .replace(/(?<=..[^s])s$/, '')
    .replace(/(?<=...)(?:ation|ion|ment|ing|ied|ed|al|ie|e|(?<![aeo])y)$/, '')
    .replace(/(\D)\1$/, '$1');

export const infinitive = (word: string): string | undefined =>
  /(?:s|ed|ing)$/.test(word) || irregular.has(word)
    ? workVerbs.find((verb) => stem(verb) === stem(word))
    : undefined;
