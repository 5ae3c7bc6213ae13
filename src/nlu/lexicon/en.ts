import type { Lexicon } from '../grammar/types';
import { createEnglishLemmatizer } from './englishInflection';

export const lexicon: Lexicon = {
  language: 'en',
  hesitations: 'um umm ummm uh uhh uhm er erm eh hmm hmmm mmm ah',
  functionWords: `a an the my our your his their this that these those some any of to for in on at from with by about
    into onto and or as up out there then also too again very`,
  clauseWords: `i i'm i'll i've i'd me we we're us you you're he she him her they them it it's that's is are am was
    were be been being do does did have has had will would can could should if gonna going`,
  questionWords: "who who's whom whose what what's which why how how's where where's when when's",
  questionOpeners: 'is are am was were does did has should',
  negations: "not don't never doesn't didn't won't shouldn't mustn't except",
  topicWords: 'alarm alarms timer timers reminder reminders note notes memo list lists calendar volume weather',
  keywords: `alarm alarms reminder reminders calendar schedule tomorrow message messages volume weather forecast
    temperature snooze appointment flashlight screenshot celsius fahrenheit whatsapp cancel delete exchange shopping`,
  distinctWords: 'remainder massage massages cancer deplete',
  createLemmatizer: createEnglishLemmatizer,
  classes: {
    courtesy: `please|pls|plz|kindly|thanks|thank you|for (me|us)|[right|just|for] now|right away|immediately|asap
      |real quick|quickly|if you (can|could|would|please|don't mind)|if possible|at once|instead !of
      |(no|yes|yeah|well|sorry|oh|actually) ,|oh|hey`,
    requestFrame: `(can|could|would|will|won't) (you|u|ya) [possibly|maybe|mind] | (can|could|may|shall) (i|we) [get
      |have] | (i|we) [really|just|also] (want|need|wanna|wish|would like|would love|expect) [you|u] [to] [know]
      | i'd (like|love) [you] [to] [know] | (i|we) (gotta|must|have to|got to) [know] | i've got to | i wonder
      | i was wondering | (i'm|i am|we're|we are) (going to|gonna|looking to|trying to|ready to)
      | you (need to|can|should|must|have to) | let's | let me [know] | let us | go ahead [and] | go (and|on and)
      | are you able to | (is it|would it be) possible to | do you think you (can|could) | (help|assist) me [to|by]
      | do me a favor [and] | (be|make) sure [to|you] | try (to|and) | why don't you | (tell|inform) me
      | do you [happen to] (know|mind) | find out | i forgot | it's time to | just | so | okay | ok | alright | hi
      | hello | yo | nimbo | alexa | siri | google | olly | assistant | quick question
      | (i'm|i am) (wondering|curious) | any idea | (make it|let's (say|do)|how about|maybe) !!{duration}`,
    requestRestart: `(can|could|would|will) you|please|, so|so (please|just|<delete>)|;|. !(m|.)
      |, !!(<create>|<delete>|<stop>)|so !!(<create> (a|an|my|the))`,
    asideStart: `because|if i don't|cause|since i|so (that|i|we)|as i|(,|.) (i|i'm|we|it's) !(mean|meant)
      |(until|till) i|i (don't|do not|no longer) (like|need|want) (it|them)|or not !{word}|so (the|my|it|they)`,
    correction: `[no [,]] (i (mean|meant) [to say]|wait [,] no|make that|scratch that|or rather|correction ,)
      | no [,] (wait|sorry|actually) [[,] make (it|that)] | (wait no|actually|no|on second thought) [,] make (it
      |that) | on second thought | , (actually|no !(thanks|need|longer|more|one))`,
    weakCorrection: 'no|sorry|actually|wait|oops|rather',
    conjunction: '[,] (and [then|also]|then|after that)|;',

    create: `~set [up]|setup|~create|~make|~add|~start|begin|~schedule|put [on|in]|new|initiate|program|establish
      |arrange|prepare|generate|fix|configure|place|kick off`,
    want: `((i|we) [really] (need|want|would like|gotta have|could use|require)|i'd like
      |(can|could|may) i (get|have) -0.5|need) !(to|you) -1`,
    delete: `~cancel|~delete|~remove|~erase|~clear [out]|get rid of|drop|discard|trash|scrap|kill|eliminate|wipe [out]
      |destroy|nuke|ditch|abort|forget [about]|take (away|off|out|down)|unset|throw (away|out)|do away with|undo
      |purge|abolish|scratch|nix|unschedule`,
    unwanted: "[i|we] (don't|do not|no longer|won't|will not) (need|want|be needing) !(you|to)",
    stop: `~stop|end|quit|dismiss|disable|deactivate|disarm|terminate|close [out]|finish|silence
      |(turn|shut|switch|cut) (off|down)|shut|halt|cease`,
    enable: '(turn|switch|put|power) on|enable|activate|start|use',
    disable: '(turn|switch|shut|power) off|disable|deactivate|stop|kill|exit|leave',
    show: `~show|~display|list|~read [out|back]|~check [on]|see|view|get|~find|hear|review|fetch
      |(pull|bring|look|call) up|look (at|for)|search [for]|go (through|over)|tell|give|retrieve|grab|locate|recite
      |confirm|verify|describe|provide|access|browse|mention|inform|know|state|recall|pull|say|run through`,
    ask: `!@ignorable (what|what's|which|when|when's|where|where's|how (many|much|long|soon)|is|are|was|were
      |do (i|you|we|any|my|the)|does|did|have|has|am i|will|any|if|whether)`,
    whatIs: "what's|what (is|are|was|were|will be|would be)",
    named: `[that is|that's] (called|named|labeled|labelled|titled|entitled)|[and] (call|name|label|title) it
      |with the (name|title|label)`,
    about: 'about|regarding|concerning|(related|relating|in regards|in regard) to|mentioning|involving',
    all: '(all [of]|every [single]|each|both [of]) {all=true}',
    position: '{ordinal}|(last|latest|final|newest|most recent) {ordinal=-1}|(next|earliest|soonest) {ordinal=1}',
    existing: `current|currently|existing|active|running|upcoming|pending|scheduled|saved|only|still|anymore|already
      |permanently|[that|which] [i|i've|you] [have|has|had|is|are] [just|been] (set [up]|created|made|got)
      |[that] (i|you) have|do (i|you) have|(on|in|from) (my|the|this) (phone|device|clock)`,
    itemDetail: '(status|info|information|details|settings|check|update|progress|length|count) -0.5',
    answerLeadIn: "it's|it is|that's|(he|she) is|he's|she's|(his|her|the) name is|(call|name) it",
    answerLeadOut: 'list|one',
    choose: "choose|pick|select|open|use|take|show [me]|go with|i (mean|meant)|it's|i'll take",
    optionNoun: 'one|option|choice|result|number|file|version',
    optionPosition: `[the] (({ordinal}|top {ordinal=1}|(last|final|bottom|latter) {ordinal=-1}|former {ordinal=1}
      |(second [to] last|next to last|penultimate) {ordinal=-2}) [<optionNoun>]|[option] [number] {ordinal:integer})`,
    aloud: 'aloud | out loud | to me',
    relation: `mom|mum|mother|mommy|dad|father|daddy|parents|sister|brother|wife|husband|partner|spouse|girlfriend
      |boyfriend|fiance|fiancee|son|daughter|grandma|grandmother|grandpa|grandfather|grandson|granddaughter|aunt
      |uncle|cousin|niece|nephew|boss|manager|[best] friend|neighbor|neighbour|roommate|doctor|dentist|lawyer
      |landlord|plumber|babysitter|vet|teacher|(mother|father|sister|brother) in law`,
    unneeded: "(is no longer|isn't|is not|are no longer) (needed|necessary|required)",
  },
};
