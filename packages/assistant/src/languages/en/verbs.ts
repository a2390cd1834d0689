import { wordsIn } from '../wordLists';

export const workVerbs = wordsIn(`
  adjust advertise aerate air answer apply archive arrange assemble attach audit back bag bake
  balance bank barrow bin bleach bleed blow board boil bolt book box braid brew brief bring brush
  buff build bundle burn buy calibrate call cap carry carve cash caulk cement change charge chase
  check chill chisel chop chuck clamp clean clear clip close coat collect colour compact compost
  confirm connect contact cook cool copy cordon count cover cure cut date declutter decorate deep
  defrost degrease deliver demolish deposit descale design dice dig dilute disconnect disinfect
  dismantle display dispose distribute do double draft drain draw dress drill drive drop dry dump
  dust dye edge email empty erect estimate excavate feed fetch file fill finalise finalize find
  finish fit fix flush fold follow frame freeze fry fuel gather glaze glue grate grease greet grill
  grind grit grout hang haul heat hire hoover hose ice inspect install insulate interview inventory
  invoice iron jet knead label lag laminate launder lay level lift line load lock look loosen
  lubricate mail make marinate mask measure meet melt mend mix monitor mop mount move mow mulch
  neaten note oil open order organise organize pack paint patch pave pay peel phone photograph pick
  pin pipe plan plane plant plaster plug plumb point polish portion post pour power preheat prep
  prepare press pressure price prime print prune pull pump purchase put quote rake rearrange rebuild
  recharge reconcile recount recycle redo refill refit refresh refuel refund register regrout rehang
  reheat relabel remove render renew reorder repaint repair replace replant replenish reply repoint
  repot reprint reseal research reset restock restore retile return review rewire ring rinse rip
  roast roll rotate rub run salt sand sanitise sanitize saw scan scour scrape screed screw scrub
  seal season send serve service set shampoo sharpen shave ship shovel show shred sift sign skim
  slice soak solder sort speak spray stack stain stamp steam sterilise sterilize stir stitch stock
  store straighten strip submit survey swap sweep take talk tape taste teach test text throw tidy
  tie tighten tile toast top touch tow train treat trim tune turn unblock unclog uninstall unload
  unlock unpack unplug unscrew update upholster upload vacuum valet varnish verify visit wash water
  waterproof wax weed weigh weld whisk wipe wire wrap write
`);

export const synonyms = [
  'fix repair mend',
  'order reorder buy purchase',
  'clean wash scrub wipe mop',
  'call ring phone',
  'check inspect test',
  'send email mail submit',
  'hoover vacuum',
  'restock refill replenish',
  'change replace swap',
  'install fit',
  'collect fetch pick',
].map(wordsIn);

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
    rung: 'ring',
    ran: 'run',
    met: 'meet',
    spoke: 'speak',
    spoken: 'speak',
    froze: 'freeze',
    frozen: 'freeze',
    taught: 'teach',
    shelves: 'shelf',
    knives: 'knife',
  }),
);

export const getStem = (word: string): string =>
  (irregular.get(word) ?? word)
    .replace(/(?<=..[^s])s$/, '')
    .replace(/(?<=...)(?:ation|ion|ment|ance|ing|ied|ed|al|ie|e|(?<![aeou])y(?:ing)?)$/, '')
    .replace(/(\D)\1$/, '$1');

export const findInfinitive = (word: string): string | undefined =>
  /(?:s|ed|ing)$/.test(word) || irregular.has(word)
    ? workVerbs.find((verb) => getStem(verb) === getStem(word))
    : undefined;

export const guessInfinitive = (word: string): string | undefined =>
  /^(.+(?:ch|sh|ss|x))es$/.exec(word)?.[1] ?? /^(.{2,}[^si])s$/.exec(word)?.[1];
