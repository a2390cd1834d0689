export const terms = {
  rota: `rota | roster | schedule`,
  whichShift: `[next | @when [and @when] | <dayPart> | early | late]+ (shift~ | hours | start
        | finish | end)`,
};

export const cues = {
  shiftNoun: `shift~ !(the | <it> (to | back)) | rota | roster
    | (on | off | from | to) the schedule
    | (the | my) @when 1`,
  newShift: `(<create> | give | book | plan | assign | <takesOn> | work~ | needs) …
        (a | an | another) [new | extra | @duration | @when | <dayPart> | early | late | double
        | @group]+ shift !(swap | change | trade)
    | (new | create | add | schedule | extra) shift
    | (put | add | pencil | stick) <people> [down | in] (on | to) the <rota>
    | (schedule | roster | rota) <people> [in | on] [for | on | to work] &(@when)
    | (put | book | pencil) <people> (down | in) (for | on | to work) &(@when)`,
  existingShift: `(@member 's | my) <whichShift> | <declineShift> | <swapShift> | <delete>`,
  ownShift: `(put | add | book | schedule | give | pencil | stick | for | take | sign | roster)
        (me | myself)
    | i &([<will> | can | <must> | want to | would like to | am] [be] (work~ | do | doing | on
        | in | start~ | finish* | stay~ | come | coming | leave | leaving))`,
  notWorking: `(not | never) !(@when | @member) | yesterday | last | worked | was | were | did`,
  days: `@when [[and | <through>] [on] @when]+`,
  through: `to | through [to] | till | until | -`,
  notShiftDay: `<ratherThan>`,

  shiftOwner: `(@member ['s] | my) &(<whichShift>)
    | (@member 's | my) &(@when)
    | shift [that] @member (has | <is> | works)
    | shift [on] [@when] (for | of) @member
    | (instead of | in place of | cover~ [for] | replace~ | replacing | (over | away | shift) from
        | (fill~ | stand~ | stepping) in for | (swap | switch) &(@member (for
        | with) @member)) (@member | me) !('s)
    | from @member &(to) | with me`,
  strangersShift: `!(@when) _ 's | shift (for | of) !(@when) | the <rota> | all`,
  toSpeaker: `to me | give me | i (<will> | can) (take | do | cover | work)`,
  shiftDays: `@when ['s] [and [my] @when]+ shift~ | shift~ [on | for] @when [and [on] @when]+`,
  nextShift: `next shift`,
  newShiftDay: `(to | onto) @when !(['s] shift)`,

  declineShift: `declin* | reject | refuse | turn~ … down | say no | pass on | opt out
    | (do not | no longer) want [to (work | do)] (the | my) <whichShift>
    | knock back
    | ^ [<preamble>]+ [i [<must> | am]] (pull~ | back~ | drop | dropping) out of`,
  cannotWork: `(i | me) … ((can | will) not [be able to] | (unable | not able | not going) to
        [be able to]) (work | make | do | take | accept | cover | come | be (in | there))
    | ^ can not (work | make | do | come)
    | i am (not available | unavailable)
    | count me out | i am not (coming | working) | (will | can) not make (it | my)
    | call~ (out | in sick) &([on | for] @when)
    | (will | going to | have to) miss (my | the | @when)
    | no way i can (work | do | make | come)
    | i am (sick | ill | away | off sick) &(… shift)
    | @when [shift] ((does | will) not work | <is> not going to work | <is> no good) for me
    | no can do`,
  swapShift: `swap* | swop | trade | exchange | switch* &(… (with | shifts))
    | (need | find | get | request | arrange | for | want) [me] [some | a] (cover | replacement)
    | (someone | somebody | anyone | anybody | who) [else] … (cover | take | do | work | fill)
    | (cover | fill in) [for] (me | my)
    | covered | up for grabs | offer
    | (someone | somebody | anyone | anybody) (want~ | fancy | fancies | would like) my
    | give away | give my <whichShift> away
    | @member [be able to | can | could | will | wants to] (take | do | work | cover) my
    | (someone | somebody) else
    | (a | some) (sub | substitute | stand in)
    | my <whichShift> … (someone | somebody | anyone)
    | my <whichShift> [on] [@when] (covering | swapping)
    | (if | whether) @member wants my`,
  coverWanted: `(cover | fill in) [for] me | not (work | come in)`,
  deleteShift: `<delete> | clear | unschedule | (take | pull) … (off | out)
    | knock (@member | me) … off | give @member … off | @member … (day | @when) off
    | @member (<is> | does) (not | no longer) (needed | working | need to (come | work)
        | have to (come | work))
    | (do | will) not (need | be needing) @member
    | cancelled
    | (scrub | strike | lose | cut | pull) &((@member ['s] | my | the) <whichShift>
        !(… (@duration | short | to @when)))
    | @member <is> off [sick] [on] @when
    | @member <is> (not | no longer) (on the <rota> | coming [in] | in @when | on @when)
    | take away
    | @member (will | can) not (be (needed | in | working | coming) | work | come in)
    | stand @member down`,
  changeShift: `<change> !(it $ | it [in] [on] @when $ | [it to] (my | the) <whichShift> [on]
        [@when] $)
    | <wholeShift> | <shiftStart> | <shiftEnd> | give | hand | reassign | assign | transfer
    | instead | replac* | cover~
    | (take~ | taking | do | doing | work~) [over] (@member 's | @member <whichShift>)
    | should (be | run | go) | <is> now | now (work~ | run~) | put @member on @member | goes to
    | shift~ … (to | for) @member $ | <is> going to &(@member)
    | (fill~ | stand~ | stepping) in for`,
  changeOrSwap: `switch`,
  wholeShift: `move~ | push* | bring | reschedule | postpone | delay | shift &(@member | my | the)
    | moving | rescheduled | postponed | delayed`,
  shiftStart: `not [be] [coming] (start~ | begin* | arrive~ | in) (until | till)
    | start~ | begin*
    | (come~ | coming | be | clock~ | get) in
        &(… (at | @duration | early | earlier | late | later))
    | arrive~ | open~`,
  shiftEnd: `end~ | finish* | until | till | leave~ | leaving
    | (go | goes | going | send @member) home
    | let @member go | stay~ | <lengthen> | !(short) <shorten> | knock~ off
    | clock~ (off | out) | keep @member
    | (take~ | head~) (off | out) &(at)`,
  edgeNoun: `start | end | finish`,
  sooner: `earlier | early | sooner | forward`,
  shorten: `shorten~ | shorter | cut | short | trim | reduce | @duration off`,
  lengthen: `extend~ | lengthen~ | longer | (add | tack) &(@duration)`,
};
