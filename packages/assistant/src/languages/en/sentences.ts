export const terms = {
  the: `the | a | an | that | this | those | these | my | our | your | his | her | their`,
  is: `is | are | 's | am | was | were | (has | have | 's) been | be`,
  it: `it | them | that 1 | this 1 | that | this`,
  subject: `i | we | you | he | she | they | it`,
  must: `(has | have | 's) got to
    | (has | have | need | needs | ought) to
    | should | must | had better | <will> (need | have) to`,
  will: `will | shall | <is> going to`,
  create: `create | add | make | set up | set | put in | put down | put | open | start | log
    | schedule | write down | write | note down | note | jot down | record | enter | raise
    | register | stick in | pop in | take down | need | want | would like | have | got
    | there <is> | there <must> be | throw [in] | chuck [in] | stick | pop | drop in | has`,
  change: `change~ | changing | update~ | set | switch | edit | amend | correct | adjust | alter
    | make | modify`,
  delete: `delete | remove | cancel | scrap | drop | bin | ditch | kill | axe | erase | scratch
    | trash | get rid of | call off | wipe | nix | do away with`,
};

export const cues = {
  abbreviation: `mr | mrs | ms | dr | st | jan | feb | mar | apr | jun | jul | aug | sep | sept
    | oct | nov | dec | mon | tue | tues | wed | thu | thur | thurs | fri | sat | tel | approx`,
  hesitation: `um | umm | uh | uhh | uhm | er | erm | err | hmm | hm | mm | mmm | ah | eh`,
  stutter: `the | a | to | for | and | from | by | at | i | add | create | task | new`,
  courtesy: `^ (<greeting>)+ | <signOff> [thanks | thank you] $ | please | pls | plz | kindly
    | (thanks | thank you | cheers) (for (that | this | everything | your help) | buddy | guys | pal
        | love) $
    | officially | literally
    | (many thanks | thanks | thank you) [a lot | so much | very much] !(for)
    | cheers [mate] !(for)
    | (when | whenever | if) you (get | have) a (chance | moment | minute | sec | 2th)
    | if you (can | could | would | do not mind)
    | if (possible | that <is> (ok | okay | alright))
    | you know | basically
    | (would | will | could | can) you $`,
  greeting: `(hi | hey | hello) there
    | good (morning | afternoon | evening)
    | excuse me | (hang | hold) on | let me (see | think) &(!(<the>)) | before i forget | yeah no`,
  signOff: `that <is> (all | it | everything) [for now]
    | that would be (great | good | lovely)
    | ta
    | [ok | okay | alright | all right] (bye | goodbye)
    | for me please`,
  preamble: `<conjunction> | ok | okay | alright | all right | right | so | well | hey | hi
    | hello | oh | yeah | yes | yep | now | just | actually | listen | look | anyway | quickly
    | sorry | like | maybe | crewlark | good morning
    | (can | could | would | will) you [mind]
    | (can | could | shall | may) (we | i)
    | (i | we) (would like | want | need) [you] to
    | let 's | go ahead and | do me a favo*r | why do not (you | we) | i (think | guess | reckon)
    | we (should | can | could | had better)
    | you can
    | (1 more | another | 2 | 3) thing~
    | quick 1 | 1th | is it possible to
    | any chance (you | we | i) (can | could)
    | i was wondering if you could | i am sorry | unfortunately | by the way | oh yeah | guys
    | do you think (you | we | i) (could | can)
    | do you mind | i am afraid
    | is it (ok | okay | alright) (if (i | we) | to)
    | try (to | and) | help me | i am going to &(<commandVerb>)`,
  conjunction: `and | also | then | plus | but | after that | as well as | while you are at it`,
  commandVerb: `create | add | make | set | put | open | log | schedule | book | new | remind
    | ask | tell | get | have &(<who>) | mark | tick | cross | check off | close | complete
    | finish | start | begin | <delete> | postpone | delay | defer | snooze | push | bump | move
    | bring | pull | reschedule | extend | shorten | assign | reassign | unassign | give | hand
    | pass | transfer | change | update | switch | rename | take | swap | trade | decline | reject
    | turn down | disband | flag | require | request &(a) | task &(for)`,
  runOn: `remind me
    | (create | add) (a | another) [new] (task | shift | group | request)
    | (cancel | delete | mark | assign | push | rename) (the | @member)
    | (add | put | remove | take) @member !('s)
    | postpone | reassign | (ask | tell) @member to | (decline | swap) my
    | the _ [_] [_] (can wait | <is> (done | finished | urgent | cancelled))
    | (move | give | make | set | change | rename | extend | tick off) (the | my | @member)
    | (have | get) @member [to] <verb>
    | (new | create | add) (task | request | shift | group)
    | i (can not | have (finished | started))
    | i am starting
    | (take | remove | put | add | give | move) (him | her)
    | (now | so | ok | okay | oh | next) <commandVerb> (<the> | @member)`,
  editVerb: `postpone | delay | push | move | cancel | delete | decline | reassign | swap`,
  sharedVerb: `(add | put | remove | take | drop | move | ask | tell | get | remind | give
        | assign | reassign | postpone | push | delay | mark | cancel | delete | schedule | book
        | make | rename)`,
  verbWithoutObject: `(to | task | @member) <verb>`,
  verbless: `!(… <statement> !(… <shiftNoun>)) (@member | @group | the | my)
    | @member 's [on] @when`,
  thatGroup: `it | (that | the) <groupNoun>`,
  bareRemoval: `(remove | drop) <people> | take <people> (out | off)`,
  bareAddition: `(add | include) <people> [too | as well] | put <people> in | [so] add (him | her)`,
  another: `[create | add | make] (another [1] | 1 more | a 2th 1 | 1) &(to | for | called | named
        | from | on)`,
  question: `(what | how) !(about) | who | whose | which | why | where
    | when (<is> | do | does | did | will | can | should)
    | (is !(there (anyone | anybody | someone) | (anyone | anybody) (able | free)
        | it (ok | okay | alright) (if | to)) | are | was | were &(<subject> | <the> | @member
        | there | any | all) | am | does | did | has)
    | (do | have | should) (i | we | you !(think … (could | can) | mind) | they)
    | (tell | show | give | read) me (if | whether | what | when | who | how | about)
    | show | check (if | whether) | i wonder | wonder | know | let me know | list | find out
    | play | search`,
  politeQuestion: `(can | could | would | may | shall) (you | we | i | someone | somebody | anyone
        | anybody | <who>)
    | will (you | someone | somebody) | (how | what) about | why do not | any chance | possible to
    | mind | who can (cover | take | swap) | (ok | okay | alright | yeah) $
    | (can | could) … (be | wait | go | move)
    | (anyone | anybody | someone) (who can | able | free)
    | is it (ok | okay | alright) | think … (could | can)`,
  prohibition: `[no] (do not | never | no need to | (i | we) do not want [you] to | let 's not
        | (i | we | you) (should | must) not) [ever | actually] !(need | require) <commandVerb>`,
  offTopic: `lights | light | lighting | lamp | music | song~ | playlist | album | radio | podcast
    | audiobook | volume | speaker | weather | forecast | news | traffic | recipe~ | movie~ | game
    | joke | nearby | near me
    | how (long | much | many | do | to)
    | what`,
  musing: `(was | were) going to
    | (i | we) (hope | wish | might | almost | nearly)
    | hopefully | (am | are | was | been) thinking | should think about | i thought
    | (do not | not) (think | know | sure)
    | doubt | supposed to | meant to be | usually | normally | always | used to
    | (<is> | has | does | did) not (it | he | she | they) $
    | might | last year`,
  retraction: `never mind
    | (forget | scratch | ignore) (all that | i said)
    | (no | wait | actually) [wait] (forget | scratch | ignore) (it | that)
    | scratch that`,
  negation: `(not | never | no longer | no need | nobody | no 1 | without | neither | anything but)
        [yet | even | ever | really | quite | be | been | being | have | has | 's | had | got | to
        | want | need | going | able | managed | you | actually | fully | all]+`,
  correction: `(no | sorry | wait | actually | i mean | i meant | or rather | rather
        | make (that | it) | scratch that | correction | oops)+`,
  apology: `sorry | mean | meant | make that | scratch | correction | no wait | actually make it`,
  correctionLead: `by | on | at | for | to | until | till | from | the | due | with | in`,
  statement: `is | are | 's | am | was | were | has | have | will | can | should | must | does
    | did | keeps | looks | needs`,
  predicate: `<statement> | done | finished | sorted`,
  backReference: `it | them | that 1`,
  personPronoun: `him | his | her`,
  leadingClitic: ``,
  listJoint: `[<workNoun>] (and [the | my] | the)`,
  domainNoun: `task~ | request~ | shift~ | group | rota | deadline
    | (to | from | in | into) [the] @group`,
  fieldNoun: `task~ | job~ | thing | request | order | booking | shift~ | <groupNoun> | priority
    | deadline | date | time | name | title | number | point~ | <photoNoun> | <clientNoun>
    | <unit> | <dayPart> | new | next | last | start | end | list | # | #th | more | back`,

  smallWord: `<the> | of | to | in | on | at | for | from | with | by | and | or | 's | up | out
    | off | into | some | all | is | it`,
  adverb: `*ly | again | already | anymore | enough | instead | still | stuff | together | yet`,
  nameLink: `the | a | an | my | our | of | 's | on | in | for | some | all`,
  article: `<the> | 's | all | any`,
  definite: `the`,
  ofThe: `of [<the>]`,
  indefinite: `a | an | some | any | another`,
  possessive: `'s`,
  barePossessive: `*s`,
  object: `<the> | it | them | as | task | you | @member | be`,
  directObject: `[out | up | down | off | in] (the | a | an | some | # | @duration)`,

  person: `@member | me | myself | i | my | mine`,
  people: `(@member | me | myself | i) [[and] (@member | me | myself | i &(<is>))]+`,
  who: `@member [[and] @member]+ [(from | in) [the] @group [<groupNoun>]]
    | me | myself
    | [(someone | somebody | everyone | anyone) (in | from | on)] [the] [<groupNoun>] @group
        [<groupNoun> | staff | guys | lot | people]`,
  beforeName: `for | to | ask | tell | get | have | give | put | add | remind | remove | take
    | with | from | and | book | schedule | assign | move | drop | let | want | need | if | sure
    | (can | could | would) | @member`,
  beforeRecipient: `give | hand | assign | send | offer | to | for | with | from`,
  beforeCommonNoun: `the | a | an | next | last | every`,
  afterName: `'s | has | needs | should | must | is | can | will | works | shift | @when | *ed
    | did | does | to <verb> | and @member`,
  nameOrKeyword: `may | !(<month>) _`,

  textLead: `to | and | called | named | titled | entitled | saying | that (says | reads)
    | (which | that | it) <is> | about | for | towards | of | that [(i | we) <must>]
    | [with] [the] title [is] | call it | it 's | like | just
    | (he | she | they | we | i | someone | somebody) <must>
    | (someone | somebody) to | remember to | remind me
    | with no (deadline | due date | date)
    | without a (deadline | due date | date)
    | unassigned | so [that]`,
  reason: `because | cause | cos | since | so (that | <subject>) | as (<subject> | the)
    | otherwise`,
  cause: `because | cos`,
  aside: `<reason>
    | (<subject> | that | there) (<is> | have | has | will | would be | can
        | do not | need~ | should | must
        | keep~ | look~ | ran | want~)
    | and (make | mark | set | flag | assign | give) <it>
    | but !(not <the> | only | leave | keep | without | do not (use | touch))`,
  subordinator: `when | if | whether | that | sure | tell | say | ask | check | confirm | know
    | until | before | after | once | while | what | why | how | where`,
  continuation: `about | for | with | from | to | of | in | on | at | and | regarding | before
    | after | <qualifier>`,
  qualifier: `without | using | except | behind | under | near | outside | inside
    | upstairs | downstairs
    | if | unless | only`,
  dangling: `and | or | but | for | to | by | at | with | the | a | an | of | as | is | be
    | (it | that | which | there | he | she) 's
    | due | also | too | as well | then | so | ok | okay | yeah | instead | from now on
    | going forward | for me | for us | that | which | <must> | make it | mate | starting | now
    | (put | add | log | note) (that | it) [in | down]
    | right away | straight away | right now`,

  phoneNoun: `phone | telephone | tel | mobile | cell | number | contact | reach | call~ … on`,
  phoneDigits: `[<plus>] ([<double> | <triple>] (# | <zero>) [- &(#)])+
        [[<double> | <triple>] (# | <zero>)]+ !(<month>)`,
  plus: `plus | \\+`,
  zero: `oh | o | nought`,
  double: `double`,
  triple: `triple | treble`,
};
