export const months = [
  'january | jan',
  'february | feb',
  'march | mar',
  'april | apr',
  'may',
  'june | jun',
  'july | jul',
  'august | aug',
  'september | sept | sep',
  'october | oct',
  'november | nov',
  'december | dec',
];

export const weekdays = [
  'sunday | sun',
  'monday | mon',
  'tuesday | tues | tue',
  'wednesday | weds | wed',
  'thursday | thurs | thur | thu',
  'friday | fri',
  'saturday | sat',
];

export const terms = {
  next: `next | following`,
  last: `last | {penultimate penultimate | (2th | next) to last | 2th last}`,
  weekdays: `mondays | tuesdays | wednesdays | thursdays | fridays | saturdays | sundays`,
  year: `[of | in] {year #year | 20 #minutes !(am | pm)}
    | [of] {nextYear next year} | [of] this year`,
  someMonth: `[next | this] {month <month>} [<year>]
    | [the] {nextMonth <next> month} | (this | the | the current) month`,
  unknownDay: `easter [@when] | thanksgiving | payday | pay day | half term | ramadan | eid | diwali
    | (labor | labour | memorial | (mother | father) 's | mothers | fathers) day
    | the (bank holiday | holidays | long weekend)`,
  dayNumber: `{day #th | #day !(<afterHour> | <unit> | point~)}`,
  afterHour: `am | pm | p | a m | oclock
    | (to | - | till | until) (#hour | #:# | noon | midday | midnight | half)
    | in the <dayPart> | noon | midday | midnight`,
  dayPart: `morning | afternoon | evening | night`,
  meridiem: `{am am | a m} | {pm pm | p m | p &($ | on | <weekday> | today | tomorrow)}`,
  inDayPart: `(in the [early | late] | at) <dayPart>`,
  unit: `{minutes minute~ | min~} | {hours hour~ | hr~ | h}
    | {workdays (business | working | work) day~ | weekdays | workdays}
    | {days day~} | {weeks week~ | wk~} | {fortnights fortnight~} | {months month~}
    | {years year~}`,
  fraction: `and (a {half half} | a {quarter quarter} | {threeQuarters 3 quarter~})`,
  minutesOff: `{half half} | [a] {quarter quarter}
    | {minute #minutes | #day} (minute~ | min~)
    | {minute 5 | 10 | 20 | 25}`,
  plainClock: `(<minutesOff> (past | after) {hour #hour}
        | ([a] {quarter quarter} | {minute #minutes | #day} (minute~ | min~))
        {before to | till | before | of} {hour #hour} | {minute #minutes | #day} past {hour #hour}
        | {half half} {hour #hour} | [12 [oclock]]
        ({noon noon | noonish | noontime | midday | mid day | lunchtime | lunch time}
        | {midnight midnight}) | {digits #:# | #hhmm &(am | pm | hours | hrs | to | - | $)}
        [hours | hrs] | oh {digits #hhmm} [hours] | [oh &(#hour #minutes)] {hour #hour}
        [oh {minute #day} | 100 [hours] | {minute #minutes} !(point~ | bonus | <month>)] [oclock])
        [<meridiem>] [<inDayPart>] [sharp | ish]`,
};

export const cues = {
  today: `[later] today | this day`,
  tomorrow: `tomorrow | [the] <next> day`,
  dayAfterTomorrow: `[the] day after tomorrow | the day after next !(<weekday>)`,
  comingWeekday: `[this week [on] | this [coming | upcoming] | [the] (coming | upcoming)]
        {weekday <weekday>} [[of] this week]
    | (the | [the] (1th | last)) &(<weekdayOffset>) {weekday <weekday>}
    | (this | the) {weekend weekend}
    | {end [the] end of [the | this] [working] week | [later | sometime] this week | eow
        | =(before) (the | this) week (ends | is (out | over))}`,
  laterWeek: `{weekday <weekday>} {span (# | a) week~} (from (now | today) | later)
    | {span (# | a) week~} from now [on] {weekday <weekday>}
    | [the] ({weekday <weekday>} | {weekend weekend}) {afterNext after next}
    | not this {weekday <weekday>} [but] ([the] next [1] | the 1 after)
    | [{weekday <weekday>} [of]] the {afterNext week after next}
    | [the | this] <next> {weekday <weekday>}
    | {weekday <weekday>} [of | in] [the] (<next> | coming) week
    | {weekday <weekday>} in {span <duration>} ['s] [time]
    | in {span <duration>} ['s] [time] on [the | a] {weekday <weekday>}
    | [the] (<next> | coming) week ['s | on] {weekday <weekday>}
    | <next> {weekend weekend}
    | {vague [[the] {end end} of | [the] (start | beginning) of | early | sometime] [the] <next>
        week}
    | {afterNext 2} {weekday <weekdays>} from now`,
  weekFromDay: `(today | {tomorrow tomorrow} | {weekday <weekday>})
        (week | {afterNext fortnight})`,
  dayOfMonth: `[this | next] [{weekday <weekday>}] ([the] {day #th | #day} [day] [of | -]
        <someMonth> | {month <month>} [the] <dayNumber> [<year>] | [the] {day #th}
        | the <dayNumber>)
    | [this | next] {weekday <weekday>} !(1) <dayNumber> !(#minutes | oh)
    | {year #year} {month <month>} <dayNumber>
    | {nextMonth next month} ([on] the <dayNumber> | {day #th})
    | {nextYear next year} [on] ({month <month>} [the] <dayNumber>
        | [the] {day #th | #day} [of] {month <month>})
    | [the] (start | beginning) of <someMonth>
    | {nextMonth next month} | on <dayNumber> &($ | at) | !(may | mar) {month <month>}`,
  calendarName: `<month>`,
  calendarNameInDate: `(# | #th | end | start | middle | beginning) [of] <month>
    | (in | until | till | mid) <month>
    | <month> ([the] #th | #day !(<afterHour> | <unit> | point~ | more))`,
  weekdayOfMonth: `[the] ({nth 1th | 2th | 3th | 4th | 5th} | <last>)
        ({weekday <weekday>} (of | in) <someMonth>
        | week (of | in) <someMonth> [[on] {weekday <weekday>}])`,
  workdayOfMonth: `[the] (1th | {last last}) (working | business | work) day (of | in) <someMonth>`,
  endOfMonth: `[the] (end | <last> day) of (<someMonth> | month) | month end | [later] this month
    | =(before) <someMonth> (ends | is (out | over))`,
  middleOfMonth: `(mid | [the] middle of) <someMonth> | mid month`,
  holiday: `{dec24 christmas eve}
    | {dec25 christmas day | =(by | before | after | until | till) christmas}
    | {dec26 boxing day}
    | {dec31 new (year 's | years) eve}
    | {jan1 new (year 's | years) day}
    | {feb14 (valentine 's | valentines) day}
    | {oct31 halloween $}
    | {dec31 [the] end of (the | this) year}`,
  fromNow: `(in | within) [about | around | under | less than | the next | the] <duration>
        !(later | earlier | early
        | late | <fraction>) ['s] [time]
    | <duration> ((from | after) now | ['s] time $)
    | [the] next (working | business) day
    | within the hour`,
  offset: `(<duration> | the day) (after | from | before)
    | (a | #) (week~ | fortnight | month~) (on | &(today | tomorrow))`,
  weekdayOffset: `<weekday> (before | after | following)`,
  minutesToHour: `!(=(from)) (5 | 10) to #hour !(#minutes) [<meridiem>] [<inDayPart>]`,
  earlierThan: `before`,
  laterThan: `after`,

  amountOfTime: `{count #} {hours hour~ | hr~ | h} {extraMinutes #minutes} !(<countedThing>)
    | {count 3} {quarters quarters of an hour}
    | [a] {quarters quarter of an hour}
    | ([a | another] {halfOf half} [a | an] | [a | another] {couple couple} [of | more]
        | [a | another] {few few} [more] | [another] {count #.# | #} [<fraction>]
        [more | extra] | next &(working | business | hour) | the &(hour $ | day after $)
        | (a | an | another) [extra | whole | full | further]) <unit> [<fraction>]`,
  duration: `<amountOfTime> [[and] <amountOfTime>]+`,

  clock: `<plainClock> !(to #hour)
    | {minute 5 | 10 | 20 | 25} {before to} {hour #hour} [<meridiem>] [<inDayPart>]
    | <plainClock>`,
  hours: `between {from <plainClock>} and {until <plainClock>}
    | !((20 | 25) to #month !(#minutes)) [from] {from <plainClock>} (to | - | till | until
        | through [to]) {until <plainClock>} !(<unit> | point~)`,
  startOfDay: `1th thing [in the morning]`,
  endOfDay: `[the] (end of [the] (day | play | business) | eod | cob
        | close of (business | play)
        | end of [the] &(today | tomorrow | [this | next] <weekday>))`,
  sameTime: `this time &(tomorrow | next | on <weekday>)`,
  partOfToday: `[early | late | later] (tonight | this [early | late] <dayPart>)`,
  partOfDay: `<inDayPart> | [early | mid | late] <dayPart> | the <dayPart> &(of)`,
  morning: `morning~ | early shift`,
  afternoon: `afternoon~ | late shift`,
  evening: `evening~`,
  night: `night~ | tonight | nightly | overnight`,
  dateJoint: `(at | by) [around | about] | on [the] | of | around | about | before | for
    | starting [at] | no later than | in | 's`,

  bareTime: `#hour [#minutes] | #hhmm | #:# &(<countedThing>) | half #hour
    | #hour (to | -) #hour &(<countedThing>)
    | <month>`,
  bareNumber: `#`,
  bareDay: `[the] #th | the #day | <weekday> #day | sun | sat | wed | mon`,
  bareQuantity: `the #day`,
  bareDayPart: `[early | late] <dayPart>`,
  timeLead: `at | by | around | until | till | before | at about | instead of | rather than | due
    | no later than
    | (move | push | change | bring | postpone | delay | reschedule | extend | deadline | start~
        | end~ | finish* | shift) … (to | from | not)
    | reminder for | (at | by) #hour <correction>
    | (<weekday> | tomorrow) <dayPart>`,
  pointLead: `at | by | until | till | before`,
  amountLead: `for | to | of | than | with`,
  quantityLead: `(table | booking | dinner | lunch | party) (for | of)
    | (points | bonus) … to
    | (the | my) (<weekday> | tomorrow)`,
  numberedThing: `table~ | room~ | number | unit | flat | apartment | floor | level | chair | bay
    | van | aisle | plot | station | suite | lane | site | line | invoice | order | buy | size
    | page | gate | locker | machine | block | building | phase | zone | booth | shelf | oven`,
  countedThing: `<unit> | point~ | bonus | percent | % | degrees | people | guests | pounds
    | euros | dollars | more | extra | of !(@repeat) | thing | time | floor | task~ | shift~
    | request~ | photo~ | client~ | customer~ | order~ | <numberedThing> !(<the>)
    | !(<smallWord> | <verb>) _ [_] (street | road | avenue | lane | drive | close | way | square
        | st | rd)`,

  repeat: `(every | each) [single | {other other | 2th} | {count #}]
        ({workdays weekday | (working | work | week) day} [<dayPart>] | day~ | <dayPart>
        | {weekends weekend} | {weeks week~ | {other fortnight}} [on <weekday>] | {months month~}
        | <weekday> [[and] <weekday>]+ [<dayPart>])
    | daily | nightly | everyday | once a day
    | {weeks weekly | once a week | {other fortnightly | biweekly}}
    | {months monthly | once a month} | on {workdays weekdays}
    | [on] (<weekdays> [and &(<weekdays>)])+ !(<shiftNoun> | from now)`,

  dueDate: `[[and] [(it | that | which) (<is> | <must> be) | <must> be | to be
        | (he | she | they | i | we) (need~ | want~) <it> | needed | [with] [a | the | its] ]
        (due [date] | deadline | done &(by | before)) [is | of] | (he | she | they | i | we)
        (need~ | want~) <it> | ([it] <must> | to) be ready | needed | starting | beginning
        | starts] [(by | on | for | before) the | (at | by) (around | about) | by | on | for
        | before | at | around | until | no later than | sometime | over | from &(@when $)] @when
        [at the latest | onwards]`,
  dueAfter: `[due] [by | on | for] @duration later | after @duration | for @duration &(to)`,
  unknownDate: `[due] ([by | on] [the] (@when | @duration) (after | before) | by | on
        | before | after)
        <unknownDay>
    | [due] [by | on | for] [the] ((30 | 31 | 30th | 31th) [of] <month>
        | <month> [the] (30 | 31 | 30th | 31th))
    | [due] [by | before] [the] end of [the | this] (quarter | term | season)
    | # <weekdays> from now`,
  datePair: `[due] [by | on] [the] @when [(or | and) [else | maybe] [on | by] | after | before
        | following | (of | in) the week (of | after | before)] @when !('s)`,
  surelyDue: `due | deadline | by | before | latest | later than | starting`,
  perhapsDue: `for | until`,
  beforeTitle: `to | that | about | <who> (<must> | to)`,
  attributive: `!(her | that | this) <the> | of | from | about | last | since | called | named`,
  beforeNoun: `<verb> | the !(task | job) _`,
  newDate: `(to | until | till | for | by | before | due [on] | is [now] | make it | say) [the]
        @when !('s)`,
  oldDate: `(from | instead of | rather than | not) [on | at] @when &(… @when)
    | <ratherThan> | @when 's
    | <the> @when &(<shiftNoun> | @task)`,
  ratherThan: `(instead of | rather than | not) [on | at | from] @when`,
  delay: `postpon* | delay~ | defer* | snooze~ | push* | bump~ &(… (@when | @duration))
    | put … (off | back) &(… (@when | @duration))
    | put off
    | (move | shift | set | knock) … back
    | (can | will have to | <must>) wait
    | hold off
    | leave &(… (until | till | for) @when)
    | extend | extension
    | (give | need~ | allow | get | add | want~ | have) … (more time | &(@duration))
    | @duration (later | longer) | (roll | carry) … over | slip~ | slide
    | park &(… (until | till))
    | kick &(… to @when)
    | (hold | save | keep) &(… (until | till | for) @when)
    | wait &((until | till) @when | [for] @duration)
    | down the road | not until | more time
    | give (<who> | him | her | them) &((until | till) @when)
    | (want~ | need~ | has | have | gets) &((until | till) @when)
    | leave &(… for @duration) | ask~ for &(@duration)`,
  advance: `(bring | brought | pull | move | push | bump) …
        (forward | up &(to @when | by | @duration))
    | earlier | sooner
    | pull … in &(to @when | [by] @duration)`,
  setDate: `deadline | due | date
    | (need~ | want~ | <must> | get | have) … (by | before | for | on | done | ready | finished)
        &(@when)
    | (finish | complete | do) … (by | before) &(@when)
    | <change> &(… (to | for) @when)
    | <is> now [on | for | at] &(@when)
    | (want~ | need~) (<it> | [the] @task) &(@when)
    | (<must> be | need~) [<thing>] (<pastForm> | *ing) &([by | on | before] @when)`,
  move: `move~ | moving | reschedul* | shift | switch | rebook | rearrange | put | schedule
    | (@task | @request) [<workNoun>] to &(@when)
    | @when instead
    | (do | make [it] | <will> [have to] be | can be | happen~)
        &([<thing> | <it>] [on | for] @when)
    | ^ <thing> [for | on] &(@when ($ | <ratherThan>))
    | prefer~ | rather !(than) &(… @when)`,
  impliedMove: `(@task | @request) … (to | until | till) [the] @when`,
};
