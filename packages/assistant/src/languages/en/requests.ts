export const cues = {
  requestNoun: `request~ | order | booking | appointment | enquiry | inquiry | reservation`,
  surelyRequest: `request~ | booking | enquiry | inquiry`,
  clientNoun: `client | customer`,
  newRequest: `(<create> | take | book | file) [in] (a | an | another) [new] [<clientNoun> | job
        | work | service] (request | enquiry | inquiry | booking | reservation) !(at !(@when))
    | (create | add | log | new | another | record | register | enter | take | note | open | got)
        [a | an] [new] [<clientNoun> | job] (request | enquiry | inquiry | booking
        | order &(from | for)) [(came | come | just) in | in]
    | [(create | add | log | got | have) a] new <clientNoun> [job]
    | ^ [<preamble>]+ (<clientNoun> request
        | request &((from | for) !(_ [_] [_] <is> | … (<shiftNoun> | swap | cover))))
    | (as | into) a [new] [<clientNoun>] request
    | (a | an) [new] (request | enquiry | inquiry | booking) [(came | come) in] &(from)
    | book [in] (a | an) [new] (job | appointment) &(for !(<who>))
    | book &(!(<who> | <the> | <it>) _ [_] [_] in for)
    | book in &(!(<who> | <the>) _ [_] [_] for)
    | [a] walk in &(named | called)
    | (<create> | new) [a] [new] job &(for [a | the] [new] <clientNoun>)`,
  clientLabel: `[the] [<clientNoun> ['s] | his | her | their] name [is | 's]
    | (under | in) the name [of] | on behalf of
    | [from | for] [a | the] [new] (<clientNoun> | lady | man | woman | guy | bloke | chap | fella
        | girl | couple | person | company | gentleman | someone) (called | named)
    | [from | for] [a | the] <clientNoun> [is | here | on the (phone | line)
        | at the (desk | counter | door)]
    | (call | email | message | text) from
    | walk in (named | called) | ^ (named | called) | (off | on) the phone (with | to)
    | (spoke | talked | speaking) (to | with)`,
  clientLead: `from | for | by | under`,
  beforeClient: `the
    | (log | note | record | put down | write down) that
    | [i | we] [have] [just] (had | spoke (to | with))
    | new lead`,
  gotInTouch: `[just | has | has just | 's] (called | rang | phoned | emailed | texted | messaged
        | (came | popped | walked | dropped | stopped) (in | by) | (got | been) in touch
        | <is> on the phone) [up | in | back]
    | on the phone | off the phone
    | (had | got | took | received) (a | an) &((call | email | message | text) from)
    | [has] (sent | left) [us | me] (a | an) (email | message | text | voicemail)`,
  wants: `want~ | need~ | would like
    | [<is> | has] (ask~ | looking) (for | about | if)
    | [has] requested | <is> (after | requesting) | requests | [has] ordered | <is> interested in
    | (enquired | inquired) about | would love | [has] booked
    | after &(a (quote | price) | an estimate)`,
  obligation: `need~ to !(book | order | have | get)`,
  namedPersonWants: `^ [<preamble>]+ !(<the>) _ _ [_] (wants | would like | [<is> | has]
        (ask~ | looking) (for | about) | [has] requested | <is> after)`,
  enquires: `<gotInTouch> (about | for | to (book | order | ask) | regarding | with)
    | (call | email | message | text) from`,
  nameTitle: `mr | mrs | ms | miss | dr | doctor | mister | missus | <business>`,
  business: `hotel | cafe | restaurant | bakery | bar | pub | school | clinic | dental | ltd
    | limited | inc | company | gym | studio | inn | church | motors | club | surgery | nursery
    | lettings | estates`,
  nameParticle: `& | and | of | de | la | van | von | 's`,
  notName: `<smallWord> | <subject> | <statement> &(<smallWord>) | <wants> | <gotInTouch>
    | <verb> (<the> | #) | who | whose | about | regarding | re | me | us | # | @when | @phone
    | @duration | @repeat | <requestNoun> | <clientNoun> | name | named | phone | number | due
    | description | someone | somebody | everyone | nobody | there | just | has | please | not
    | do | does | bloke | chap | fella | guy | lady &(called | named | rang)`,
  afterClient: `<wants> | <gotInTouch> | <subject> | who | about | regarding | to
    | <verb> (<the> | #)`,
  phoneGiven: `[and] [with] [his | her | their | the] [you can]
        [(call | reach | contact) (him | her | them) [back]] [phone | telephone | tel | mobile
        | cell | contact]+ [number~] [is | 's | on | at] @phone`,
  descriptionLabel: `description [is] | details [are]`,
  descriptionLead: `to (book | order) | <gotInTouch>
    | <wants> [us | someone | you] [to (book | order | have | get)]
    | <subject> | <is> | who | and | about | regarding | re | for | to | [the] (job | request) is
    | says | said | saying | that | in for`,
  newClientName: `(name | rename) … @request … (to | should be | is [actually]) !(@phone)
    | @request … name (to | should be | is [actually | now])
    | @request … <is> actually (called | for)`,
  newDescription: `(description | details | note~) … (to [say | read] | should (be | say | read)
        | is now)
    | @request … (to (say | read) | should (say | read) | now wants !(it | … @when))
    | (change | update) <thing> to [say | read] !(@when | @phone | [the] @when | <done>
        | <started> | cancel* | new $)
    | @request … (it <is> now | wants … now) !(… (@when | @phone | <done> | <started> | cancel*))
    | @request … it <is> &(… now $) !(… (@when | @phone | <done> | <started> | cancel*))`,
};
