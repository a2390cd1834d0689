export const terms = {
  theGroup: `[<the>] [whole | entire | old] [<groupNoun> [called | named]] @group`,
};

export const cues = {
  groupNoun: `group~ | team~ | crew | squad`,
  beforeGroup: `<groupNoun> [called | named]
    | @member … (to | from | in | into | of | off | join~) [the]
    | rename [the]`,
  newGroup: `(create | add | make | new) [new] (group | team) !(@group (to | $))
    | (create | add | make | set up | start | form | open | build | need | want | would like
        | have | put together) [me | us] (a | an | another) [new | separate]
        [!(<smallWord> | <domainNoun> | team | called | named) _]+ (group | team | crew)
        !(<gathering>)
    | (add | create | set up) … as a [new] (group | team)
    | create the (!(<smallWord>) _)+ (group | team)
    | create @when [_] (group | team)
    | (a | another) [new] (group | team) &(called | named)`,
  beforeGroupName: `<create> | form | build | together | me | us | a | an | another | new
    | separate | the`,
  called: `called | named | (call | name) (it | them) | [with] the name [of | is] | name is`,
  whereabouts: `@member (<is> [working] | works) (in | on | with) [the] @group !(<groupNoun> | now
        | too | from now)
    | @member <is> going (to | into) [the] @group for @duration`,
  gathering: `meeting | chat | lunch | booking | game
    | call $ | text | message | photo | hug`,
  afterNameInFrame: `[as a [new]] <groupNoun>`,
  groupNameLead: `for [the | our] | of | just`,
  afterGroupName: `(with | for | including | containing | and (add | put)) &(@member | me)
    | instead | from now on | rename it`,
  renameGroup: `give <theGroup> [<groupNoun>] (a new | the) name
    | @group is now &(_ [_] rename)
    | (rename | retitle | relabel | renaming) <theGroup> [<groupNoun>] [to | as | into]
    | name (of | for | on | from) <theGroup> [<groupNoun>] (to | should be)
    | call <theGroup> (<groupNoun> | &(… (instead | from now on)))
    | (change | update) <theGroup> (<groupNoun> ['s] [name] | ['s] name) to
    | change [the] <groupNoun> @group to
    | @group [<groupNoun>] ((<must> | <will>) [now] be | <is> [now])
        (called | named | renamed [to | as] | known as)
    | @group [<groupNoun>] [now] goes by [the name [of]]
    | @group <groupNoun> (becomes | is now !(<smallWord>))
    | @group … (rename | call) it [to | as]
    | change @group to !(@member | @when)
    | @group [<groupNoun>] (<must> | <will>) now be !(<smallWord> | *ing | *ed)
    | @group [<groupNoun>] (<must> | <will>) be &(… from now on)
    | @group … name (to | should be)
    | @group [<groupNoun>] (need~ renaming | gets renamed) [to | as]`,
  deleteGroup: `(<delete> | disband* | dissolv* | deleting | removing | scrapping | getting rid of
        | eliminate | close [down] | shut down | break up | (do not | no longer) need)
        ([<the>] <groupNoun> [called | named] @group [and <theGroup>]+ | <theGroup>
        [[<groupNoun>] and <theGroup>]+ <groupNoun>)
    | (delete | remove | disband | dissolve | get rid of | scrap | (do not | no longer) need)
        <theGroup> &($ | <subject> | anymore | altogether | completely | entirely | and | from)
    | @group [<groupNoun>] (can go | (can | <must>) be (deleted | removed)
        | <is> (no longer | not) needed | … (delete | remove | disband | get rid of | scrap)
        (it | (that | the) group))
    | (shut | close) <theGroup> <groupNoun> down`,
  joins: `((add~ | put | move~ | moving | stick | pop | place | include | transfer* | switch*
        | assign | bring | get | want | need | go | goes | going | sign | chuck | enrol*) …
        (to | in | into | on | onto | for | with) | join~ | (make | <is> now | <is> going to be
        | (<must> | <will>) be | belongs) [<people>] [now | also] ([a] (part | member~ | 1) of
        | in | on | with) | @member <is> (part of | (in | on | with)) | work~ (in | on | with))
        <theGroup> [[<groupNoun>] and [to | in] <theGroup>]+
    | ^ [<preamble>]+ !(send | sent | *ed) _ <people> (to | on | onto | into) <theGroup>`,
  leaves: `((<delete> | removed | take~ | kick | pull | move~ | moving | transfer* | switch* | get
        | boot | want | come~ | <is>) … (from | out of | off [of]) | <bareRemoval> | leave~
        | leaving | left | quit~ | (no longer | should not be | <is> not | does not)
        [work | works | belong~ | be] ([a] (part | member) of | in | on | with | to)) <theGroup>
        [[<groupNoun>] and [from] <theGroup>]+
    | ^ [<preamble>]+ !(ask | call | tell | *ed) _ <people> (from | out of | off) <theGroup>`,
};
