export const terms = {
  taskList: `[<the> | @member 's] ((task | to do | job | jobs) list | list of (tasks | jobs)
        | tasks | to dos)
    | (the | @member 's) list`,
  thing: `[<the> | @member 's | @when 's] [<workLabel> [<the>]] (@task | @request) ['s]
        [_ &(<workNoun>)] [<workNoun>]`,
  setAs: `[and] [(make | mark | set | flag) <it> [as | to] | (<it> | which | they) <is> | as
        | with | at] [a | an]`,
  needs: `require~ | requiring | need~ | needing | want [to see] | ask for | with | add | include
    | attach
    | <must> (have | send | take | include | upload | attach | submit)
    | send~ [me] | take~ | see`,
  proof: `(<photoNoun> [as | for] (proof | evidence | check | verification | confirmation)
        | proof <photoNoun> | <photoNoun> | proof) [requirement]`,
  takesOn: `do | doing | does | take~ | taking | handle~ | handling | deal with | look after
    | sort | cover | pick up | finish | have`,
};

export const cues = {
  verb: `<workVerb>
    | (get !(a | an) | start | help | shift | go (to | through | over)) &(<the> | some | more
        | new | *ing)`,
  gerund: `*ing &(<the> | out | up | down)`,
  taskNoun: `task | job | to do | chore`,
  surelyTask: `task~`,
  someTask: `task`,
  workNoun: `task~ | job~ | thing | 1 | chore | item | reminder | <requestNoun>`,
  workLabel: `(task | job | reminder | <requestNoun>) [to | for | about | called | named | from
        | of]`,

  newTask: `((create | add) the | create | add | new | another | log | schedule) [new]
        (task | to do | chore) [item]
    | new job !(request | enquiry | opening~ | offer~ | listing~ | $)
    | (<create> | give | assign | send) [<who>] (a | an | another | 1 more | 2 | 3 | these | some)
        [new | quick | little | recurring | repeating | @group]+ (task~ | job~ | to do~ | chore~)
        !(for [a | the] [new] <clientNoun>) [item] [(on | to | onto | in) <taskList>
        | (on | in | up | down) &(for | to)]
    | ^ [<preamble>]+ [a] (task | job | to do | note | 1) &(for (<who> !('s)))
    | <ontoList>
    | (make | log | add) <it> [into] a [new] (task | job)
    | schedule (a | an) &(!(… (<shiftNoun> | <requestNoun>)) [_] (<verb> | *ing | *tion
        | delivery))
    | make a note &(that (we | someone | <who>) | for <who>)
    | ^ [<preamble>]+ (add | create | schedule) &(<workVerb> <the>) !(… <ontoList>)
    | ^ [<preamble>]+ (schedule | add) &(!(<who> | <the> | # | … (<domainNoun> | <requestNoun>)) _
        [_] [_] for @member !('s))
    | (a | another) [new] task &(for <who> | to <verb> | called | named | titled)
    | ^ [<preamble>]+ task &(<verb> !(… (<statement> | <done> | <started> | <cancelled>
        | to (@member | @when))))
    | ^ [<preamble>]+ (jot | note | write) down &([to] !(<requestNoun>) <verb> _)
    | (put in | set up | make) task &(to | for <who>)`,
  afterNewTask: `!(<verb> | for | to | called | named | <who>) _ [!(<verb> | to) _]+
        &(for <who> [to] <verb>)
    | (asking | telling | reminding | getting | so [that] | to (ask | get | remind))
        &(!(me) <who> (to | <must>))
    | (set up | created | added | made | put (in | on)) &(for | to)`,
  ontoList: `(on | to | onto | in) (<taskList> | my (list | reminders))
    | as a [new] (task | job | to do)`,
  saveAsTask: `<listing> <it> [down] <ontoList> | make <it> [into] a (task | job)`,
  anyList: `(on | to | onto | in) (the | my) list`,
  listing: `add | put | stick | pop | write | note | jot | log | down | save | schedule | create
    | set up`,
  severalTasks: `(2 | 3 | these | some) … (tasks | jobs | chores)`,
  nextTitle: `and <verb>`,
  coordinatedVerb: `and *s &(<the>)`,
  reminder: `(notify | alert | ping | nudge) me &(to | (about | of) !(… (<offTopic> | updates)))
    | be reminded | i need reminding | help me remember
    | make sure [that] i [do not forget | remember]
    | set [up] [a | an] (notification | alert) !(for … <offTopic>)
    | (remind | remember) me !(what | who | how | where | which | why)
    | remind &(to | about) | do not let me forget | note to self | make a note &(to)
    | (<create> | send | give | get | new) [me] [up] [a | an | the
        | another] [new] [!(<smallWord>) _]
        reminder~ [alert | up] [for me]
    | ^ reminder [for me]
    | (to | in | on) my (reminders | (to do | task) list | tasks)
    | ^ [<preamble>]+ ([i <must>] remember | (i must not | do not) forget)
        &(to !(remind | <commandVerb> … <domainNoun>))
    | give me a (nudge | shout) | tell me &(to <verb>) | remind myself`,
  ownRemark: `(i | we) (<must> | have [got]) | there <is>`,
  recipient: `(make | create | add | give | assign | send | set | for) <who>
    | @member 's | ^ @member | my
    | @member (has | gets) &(a | another)`,
  leadingAssignee: `[and] (for | to | assigned to | assign [it] to) <who> !('s)
    | <who> (<must> | to) | @member [and @member] &(<verb>) | so [that] <who>`,
  statedAssignee: `[and] ((assign~ | give | hand | send &(it to <who> $)) <it> to <who>
        | assign~ [to] <who> | (assignee | owner) [is] <who> | put <who> on <it>
        | (have | let | get) <who> [to] (<takesOn> | take care of) <it> | (<who> | i)
        (<must> | <will> | can) (do | handle | take) <it> | (it | that) <is> for <who>)
    | <who> (<is> [going to be] (doing | on | responsible for | in charge of) <it> | does <it>)`,
  trailingAssignee: `for <who> !('s) | @member`,
  delegation: `(ask | tell | get | need | want | would like | remind | assign | instruct | chase
        | nudge)
        !(me | myself) <who> to !(<theGroup>)
    | (tell | remind) !(me) <who> [that] (he | she | they) <must>
    | remind !(me) <who> about
    | let <who> know [that] ((he | she | they) <must> | to)
    | (ask | see if) !(me) <who> [(if | whether) (he | she | they)] (can | could)
    | (give | assign) <who> the (job | task) of
    | put !(me) <who> in charge of &(*ing)
    | (put | have) !(me) <who> down to !(work)
    | @member (i | we) (need | want | would like) you to
    | @member you <must>
    | @member (do not forget | remember) to
    | @member make sure (you | to)`,
  duty: `that @member
    | (send | put | want | like | choose | book | schedule | allow) !(me) <who> to
    | (important | essential | vital) that <who>
    | (<who> | i | we | someone | somebody | everyone) [also | still | really] <must>
    | !(me) <who> (<will> | is to)
    | (^ [<preamble>]+ | for) !(me) <who> to
    | (get | need | ask) (someone | somebody) to
    | (can | could | would | will | have | let | make sure [that] | ensure [that] | see that
        | make it so [that]) (!(me) <who> | someone | somebody) [also]
    | @member (can | could | would | will) you
    | (great | good | nice | helpful | appreciate it | wonder~ | see) if
        (<who> | someone | somebody) (can | could | would)
    | <who> <is> (in charge of | responsible for | on) &(<gerund>)
    | ^ [<preamble>]+ @member`,
  beforeFiniteVerb: `(sure | ensure | see | so) [that] (<who> | someone | somebody) | that <who>`,
  notWork: `work !(on | out) | know | come | be | stay | join
    | leave (early | [the] @group | @duration | $)
    | (start | finish | end | begin | go home | do | cover) [work] ($ | @duration | @when
        | instead | early | late | later | and)
    | (swap | trade | switch | decline | cover | take [over] | do) …
        (shift~ | (for | with) (me | @member))
    | cover (me | @member)
    | (move | go) (to | into) [the] @group
    | <handling> <it> $ | call (out | off | in [sick]) $ | say | admit | think | sleep | eat
    | rest | sit | go (home | to bed | $) | arrive | (do | take | cover) my $ | <theGroup> $
    | (swap | trade | switch) $ | (do | take | cover) my @when $ | (have | take) [the] [day] off
    | fill in $
    | <change> the <fieldNoun> (to | of)
    | step in | stand in | turn down $ | decline | say no | miss | pass on`,
  handling: `do | take (over | on | care) | handle | deal with | finish | complete | start
    | look after | work on | take &(the … (job | task) $)`,
  assigning: `assign`,
  modal: `(can | could | have) @member
    | @member (should | can you | could you)
    | @member <must> | @member <will>`,
  futureTense: `@member <will>`,
  complaint: `the (!(<statement>) _)+ &(<statement>)`,
  missingItem: `=(out of | low on | short (of | on)) (!(<preamble> | <commandVerb>) _)+`,
  verbWithQuantifier: `_ (some [more] | more)`,
  verbWithPronoun: `_ [a <photoNoun> of | for | on | at | about | with | over
        | up on] (it | them | that 1)`,
  objectBoundary: `up | out | off | down | back | away | to | for | from | with | at | on
    | in | and`,
  needing: `want | need~ | get | have | to be | <must> be | would like`,
  needsDoing: `(the | our) (!(<statement> | need) _)+ (need~ [to be] | <must> be)
        (*ing | <pastForm>)
    | (want | need | get | have | would like) (the | our) (!(<statement> | <pastForm>) _)+
        <pastForm>`,
  beforeWork: `to | <taskNoun> [is] | for <who>
    | (he | she | they) (can | could | should)
    | someone | somebody | <assigning>`,
  doing: `!(me) <who> (<is> [now] (doing | on) | has got | gets) &(<thing> | <it>)`,
  instead: `instead | not (me | @member) $ | let <who> !(know)`,

  highPriority: `priority [(of | on | for) <thing>] [is | to | as | should be]
        (high | urgent | top)
    | <setAs> [very | really | super | quite] ((high | top | highest | higher | urgent | maximum)
        priority | urgent | urgently | important | critical | asap | as soon as possible)
    | (raise | increase | bump up | bump | up) [the] priority
    | prioriti*e | escalate | expedite
    | a priority | (to | as) high $ | (make | mark | set) <it> high $
    | <is> an emergency`,
  lowPriority: `priority [(of | on | for) <thing>] [is | [down] to | as | should be] low
    | (lower | reduce | drop) the priority
    | deprioriti*e
    | <setAs> ((low | lowest | lower) priority | (not | nothing | non | no longer)
        [very | that | really | so | a] (urgent | important | priority) | [there <is>] no
        (rush | hurry))
    | (to | as) low`,
  normalPriority: `priority [(of | on | for) <thing>] [is | [back] to | as | should be]
        (normal | medium)
    | <setAs> (normal | medium | regular | standard) priority
    | back to normal
    | (make | set | mark) <it> [as | to] normal
    | (to | as) (normal | medium) $`,
  setPriority: `priority | (make | mark | flag | set) … urgent`,
  photoNoun: `photo~ | picture~ | pic~ | photograph~`,
  proofWord: `proof | evidence | require~ | need~ | with`,
  photoSubject: `of | for | to | on | in`,
  photo: `[and [(make | have | get | ask | tell) (him | her | them | @member) [to]]]
        [i | we | he | she | they | it | that | which] [will] (<needs> | turn on
        | switch on | enable) [a | an] <proof> [<is>] [required | needed]
        [(when | once | after) [<subject> (<is> | have | has)] (done | finished | finishes)
        | afterwards | after $ | at the end | to prove it]
    | [and] [a] <proof> [<is>] (required | needed | mandatory | compulsory | on $)
    | <photoNoun> (proof | evidence) | and a <photoNoun> $`,
  noPhoto: `[and | but] [with] [<subject>] (no need (for | to <needs>) | no longer <needs> | no
        | without | (do | does) not <needs> [to <needs>] | stop (requiring | asking for)
        | (turn | switch | take) off | disable
        | remove &(the <photoNoun> (proof | requirement | from <thing>)) | drop &(the <proof>))
        [a | the | any] <proof> [<is>] [required | needed | necessary]
    | <proof> [<is>] (not (required | needed | necessary) | optional | off)`,
  points: `(points | bonus) [(of | on | for) <thing>] (to | at | of | is) #
    | [and] [(make | give) (it | him | her | them) | <it> <is> | (he | she | they) get~]
        [worth | for | with | give | award | add] [a] # [bonus | extra | reward] (point~ | pts)
        [bonus | reward]
    | no [bonus] points | bonus #`,
  repeating: `[and] [(make | set) <it> [to] | <it> <is> | [<it> | which] [<must>] | of]
        [repeat~ | recurring | recurs] [it] [a] @repeat [thing]`,
  noRepeat: `(stop | not | no longer) [<thing>] [from] (repeat~ | recurring)
    | no repeat~ | [a] 1 (off | time)`,
  adjective: `urgent | important | critical | daily | weekly | monthly | nightly | everyday`,

  taskOwner: `@member 's | my | ^ (i | @member) | (from | assigned to) @member`,
  renaming: `rename | retitle | title | name | description`,
  newTitle: `(rename | retitle | reword) … @task … (to [say | read] | as)
    | (title | name | wording) … @task … (to [say | read] | should (be | say | read))
    | @task … ((title | name | rename it) (to | should be) | (be | <is> now)
        (called | named | renamed [to]) | so it (says | reads) | to (say | read)
        | should (say | read) | call it)
    | (rename | call) <thing> !($ | off | done)
    | @task … (title | name) (is | says | reads) [now]
    | (change | edit | update) <thing> to &(<verb> _)
    | <change> <thing> to &(@quote) | @task … so [that] it <is> called`,
  handover: `to <who> !('s)
    | (give | assign | hand) <who> &(<thing>)
    | (put | stick | want | need | get) <who> (on | in charge)
    | (have | let | get | ask | tell | want | need | can | could) <who> [to] <takesOn>
    | (<who> | i) (<will> | <must> | can | could) <takesOn> !(… by @when)
    | <who> (<is> [now] (taking | responsible | in charge | handling) | takes)
    | make <who> (responsible | the assignee)
    | (<who> | i !(need | want | would)) !('s @task) &(… <instead>)
    | <is> [now] (for <who> | @member (job | task) | @member 's [job | task] &(now | $) | mine)
    | assignee … <who> | (in | under) @member 's name
    | (on | onto | to) @member 's (list | plate)
    | <is> @member 's &(from now)
    | (for | with) <who> &($ | now | instead)
    | a @group (task | job) | i <will> &(@task !(… @when)) | let <who> &(@task)
    | (rather | prefer) <who> (did | took | handled | does | to <takesOn>)
    | (<must> | <will>) be @member ['s] $
    | be done by <who>
    | <who> <is> [now] (assigned | the owner)
    | (in | under) @member name
    | @member <will> &(@task $ | @task for me)`,
  unassign: `unassign* | (take | remove) (@member | me) (off | from) | to (nobody | no 1)`,

  cancelled: `(<delete> | abandon | forget [about] | do not bother with | never mind)
        (<thing> | <it> !(<photoNoun> | to | down))
    | cancel* | call~ … off | scrapped
    | (do not | no longer) (need | want) [to [do]] (<thing> | <it>)
    | no longer (needs | wants)
    | does not (need | want) (<it> | … anymore)
    | no need (to [do] | for) <thing>
    | (not | no longer) (needed | necessary | required | happening | going ahead)
    | <thing> <is> off | pulled out
    | take <thing> off [the | my | our] (list | board)
    | (we | i) <is> not (doing | bothering | going to (do | bother | <workVerb> | &(@task)))
        !(… @when)
    | does not (need | want) … any more
    | do not worry about
    | (skip | skipping | dropping | scrapping) <thing>
    | changed (his | her | their) mind~ $
    | (can | should) be (deleted | removed | dropped)
    | <thing> can go $ | void | withdraw* | withdrew | backed out | no longer need~
    | (does | do) not (want | need) the
    | abort | decided (not to | against) | (not | no longer) interested
    | gone (elsewhere | with someone else)
    | fell through
    | pull the plug on`,
  done: `done | complete~ | finish | finished
    | (tick~ | cross* | check~ | sign~) [<thing> | <it>] off
    | tick
    | close~ &(<thing> | <it> | out | off)
    | (as | to | @request <is> | <workNoun> [<is>]) closed
    | sorted | wrapped up | taken care of | took care of | dealt with | did <thing>
    | (<thing> | @request 's _ [_]) <is> [all | now] (ready | fixed | delivered)
    | resolved | fulfilled
    | (can | should) be (closed | marked [as] (done | complete~ | finished) | ticked off
        | signed off)
    | accomplished | handled $ | out of the way | wrap up | all set`,
  started: `in progress | start~ | begin* | began | begun | under way | underway | ongoing
    | working on
    | (<is> | 's) [now | just | already] (doing | on | onto | on to | tackling) &(<thing> | it)
    | (crack~ | getting) on with | kick~ off | being (done | worked on) | get~ (going | cracking)
    | getting (going | cracking)
    | <is> (busy with | in the middle of)
    | picked up &(<thing>) | halfway through | half way through | partway through | in the works
    | (get~ | getting | got) stuck (in | into)`,
  unrealised: `(need~ | want~ | <must> | <will> | would | can | could | might | get | when | once
        | if | until | before | after | almost | nearly | half | being | sure)
        [!(mark | set | and | so | but | as) _]+`,
  pastForm: `*ed | sent | bought | paid | swept | made | took | taken | wrote | written | built
    | hung | dug | laid | fed | brought | threw | thrown | rang
    | <is> [all | now] (clean | tidy | empty | clear | dry)
    | (have | has | <is> | just | already | got the _ [_]) (cut | put | set | run)
    | ran`,
  copula: `<is>`,
  ongoingForm: `<is> [now | just | already | currently | busy | still | out | there | outside
        | upstairs | downstairs]+ (being *ed | *ing)`,
};
