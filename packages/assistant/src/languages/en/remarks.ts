export const terms = {
  hypothesis: `(<subject> | @member) (should | could | would | must) [not] have
        (been | done | <pastForm>)
    | ^ [<preamble>]+ (unless | in case | suppose | supposing | imagine
        | provided | providing | assuming | as long as | even if | if only
        | as soon as !(possible | you))`,
  speculation: `no (idea | clue) (if | whether)
    | i (assume | bet | presume | suspect | imagine | dreamt | dreamed)`,
  objection: `no (point | use | reason | sense) [in | to] !($ | <commandVerb> it) _
    | no way (am | are | is | will)
    | (hate | refuse | refused | forgot | too (late | early) | (a | the) (shame | mistake)) to
    | (i | we) (never | did not) (said | say | asked | ask | told | tell)`,
  narration: `last time | at some point | 1 day $ | probably <is> | <is> probably
    | (gave | lent | swapped | cancelled | delayed | postponed | moved | changed | covered) …
        (last (week | month | @when) | to @member yesterday)
    | (tried | failed | plans | intends | hopes) to
    | pretend~ | (was | were) about to`,
  vaguePlan: `^ [<preamble>]+ (@member <is> going to _ (a | an) !(<domainNoun>) _
        | @member will _ it | let @member _) $`,
  smallTalk: `^ [<preamble> | @member]+ (thanks | thank you | cheers | sorry) for
    | (i | we) <is> (glad | surprised | relieved)
    | ^ [<preamble>]+ [@member] well done
    | (<is> | make | have | did | what) a (good | great | nice | lovely | brilliant
        | fantastic | bad | strong | terrible) (<groupNoun> | job)
    | ^ [<preamble>]+ i (need | want) (a new | another) job $
    | to have a (nice | good | great | lovely | safe) (@when | day | weekend | trip | holiday | 1)
    | a job (interview | offer | application)`,
};

/** Signs that a sentence, or a segment of it, is not a command. */
export const cues = {
  unmarkedQuestion: `!(the | it | to | all | on | top | bottom | far) _ (right | correct) $
    | or (not | what) $
    | ^ (!(not) _)+ yet $
    | ^ [<preamble>]+ (you | anyone | anybody) [already | all] (done | <pastForm>)
    | (<done> | <pastForm>) [yet | then] (is | are | has | have | did) (it | they | you
        | he | she) $
    | ^ [<preamble>]+ @member (done | been | seen)
    | @member (asked | wondered | was asking) (if | whether)
    | ^ [<preamble>]+ @member (have | did | do | are | were | has) [not] (you | we | anyone)`,
  remarkSentence: `(not sure | i do not know | dunno | just (kidding | joking)) [yet | though] $
    | ^ (you | that | this | it) remind~ me of !(… @when)
    | <vaguePlan>`,
  remark: `<hypothesis> | <speculation> | <objection> | <narration> | <smallTalk>`,
  // An edit verb that depends on another word is a command only after `directiveLead`.
  dependentVerb: `to (<delete> | postpone | delay | defer | push | reschedule | reassign | rename
        | move | decline | swap | extend)`,
  directiveLead: `want~ | need~ | like | love | prefer | have | has | having | had | got | ought
    | going | decided | agreed | ask~ | time | best | better | ok | okay | alright | possible
    | able | free | willing | happy | try | trying | looking | hoping | sure | remember | forget
    | <gotInTouch> | <who> | you | us | him | her | someone | somebody | anyone | anybody | else
    | <workNoun> | said | says | offered | wish | wishes | forced | chosen | keen | is | are
    | good | great | fine | sense | easier | (good | great) idea | request~ | chance | way`,
  // A statement of how things are or were, which changes nothing.
  description: `<thing> (starts | begins | finishes | ends) !(@when | now | (on | at) @when)
    | <thing> (takes | took | lasts | costs | covers | belongs !(… now)
        | looked | seemed)
    | (<done> | <started>) 1th time | ready for (a | an)`,
  pastTime: `yesterday | last (@when | night | week | month) | ago`,
  // A title that a statement such as "Tom has to…" does not make a task.
  privateLife: `(his | her | their | my) (kid~ | children | son | daughter | wife | husband | mum
        | mom | dad | mother | father | family | hair)
    | (take | get | have | grab | go (on | for)) [a | some] (holiday | vacation | break
        | nap | drink | beer | rest | life)
    | ^ _ (you | anything)`,
  // Needs a work verb or a date to make a task.
  weakModal: `should`,
  // Before "to Tom", it rules out a reassignment.
  communication: `(talk~ | speak~ | spoke | mentioned | showed | sent | explained) [<thing>]`,
  // Beside a member and hours, it rules out a new shift.
  absence: `<is> (away | off | out | free | busy | unavailable) !(… <commandVerb>)
    | (in a | on | at) (meeting | lunch | break | holiday | leave | call)
    | (call | ring | meet) @member`,
  // After "started" or "finished", it rules out a status change.
  otherObject: `(a | an) !(while | bit | moment | little | few)`,
  // The lists from here on are used by `findUnexplainedWords`.
  embeddedCommand: `<commandVerb> (it | them | him | her | that) | so <commandVerb>
    | do it | (can | could) (we | you) | <delete> @member`,
  workAnchor: `@task | @request | @when | @repeat | (<done> | <started>) [[the | for a] _]
    | cancel* [the _]
    | (<subject> | @member) _ &([that] <thing> (to @member | was | were))`,
  memberAnchor: `@member | @group | @when`,
  neutralWord: `ago | both | fyi | heads | news | phew | yay | boss | folks | told | confirmed
    | overtime | office | shop | site
    | online | happy | agreed | offered | volunteered | hoping | keen | transferring | poorly
    | duplicate | round | helping`,
};
