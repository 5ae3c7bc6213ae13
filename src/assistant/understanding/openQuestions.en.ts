import { NO_INTENT, type Grammar } from '../../nlu/grammar/types';
import { requireHistoricalYear } from './openQuestions.slots';

export const grammar: Grammar = {
  classes: {
    openTopic: `news|~headline|~recipe|lyrics|~stock|~share price|~calorie|definition|meaning|synonym|wikipedia|~joke
      |~poem|essay|~story|history|population|season|~movie|~film|invented|discovered|~idea|~tip|advice|~fact|cook
      |bake|oven|fridge|ever|planet|mars|moon|in the world|on earth|in space|of the sun|~email|ip address|is it true
      |(average|typical|what (kind|type) of) climate|climate change
      |(body|boiling|melting|internal|room) (temperature|temp)`,
    fixture: 'door|doors|~window|garage|trunk|gate|~blind|~curtain|car|engine|[bank|new] account !app|bottle|jar',
    featureNoun: '~alarm|~timer|stopwatch|~reminder|~note|~calendar|volume|~list|snooze',
    essayTopic: `benefits|advantages|disadvantages|pros|purpose|point|origin|history|types|kinds|examples|tips|advice
      |ideas|facts|~joke|poem|story|ways|steps|effects|importance|science`,
    newsTopic: 'economy|economic|~election|market|shares|sales|~stock|summit|agreement|damage|victims|death toll',
    food: 'chicken|turkey|pork|beef|steak|fish|salmon|meat|~egg|rice|pizza|bread|wine|milk|oil|eat|drink',
    planet: 'mars|venus|mercury|jupiter|saturn|uranus|neptune|pluto|the (moon|sun)',
    triviaNoun: `~actor|actress|~character|~singer|band|~album|~song|~movie|~film|~episode|~season|~book|novel|genre
      |~country|continent|~team|~player|~president|king|~animal|organ|instrument|layer|~factor|process|law|century
      |decade|war|language|company|state|city`,
    triviaVerb: `caused|destroyed|triggered|led to|occurred|died|born|founded|released|filmed|published|sings|sang
      |sung|starred|aired|determines|influences|regulates|measures|represents|symbolizes|originate|originated|invent`,
    questionStart: '[in|on|at] (what|which|when|where|how [many|much])',
    writingStyle: `motivational|inspirational|inspiring|funny|romantic|cute|sweet|heartfelt|thank you|birthday|farewell
      |goodbye|apology|sympathy|condolence|anniversary|wedding|love|get well|good (morning|night)|formal|polite|witty
      |professional`,
    knowledgeSet: `countries|capitals|states|planets|continents|rivers|presidents|kings|verbs|prepositions|elements
      |animals|gods|bones|best|top|greatest|most|largest|famous|synonyms|pros`,
    ownItemAhead: `[{word} [{word} [{word} [{word}]]]] (my|our|me|i|we|<event>|(the|this) [{word}] (list|alarm|timer
      |reminder|calendar))`,
  },
  rules: [
    {
      intent: NO_INTENT,
      patterns: [
        '* <openTopic> * +2.5',
        "^ (who|who's|whose|why !(don't you)|define|explain|translate|recommend|suggest|compare|teach) * +3.5",
        '^ (how (do|does|did|can|could|would|should|to)) * +2',
        `^ (when (did|was|were)|where (did|does|do|was)|what (causes|caused|happened|happens|makes)
          |what (kind|type|kinds|types) of) * +1.5`,
        "^ ((what is|what's) (a|an)) * +2",
        '^ (what (does|do) !(i|we)) * (mean|stand for|do) $ +3',
        '^ (write|compose|draft|make up) * (about|on how) * +2.5',
        '^ (<open>|start) ... <fixture> $ +3',
        `* ((alert|notify|tell|update|send) me|let me know|~notification|~alert) * (news|~stock|~headline|~update
          |price|prices) * +7`,
        '^ (book|reserve) ([a|an|me a] (table|flight|hotel|room|ticket|taxi|cab|ride|car)) * +4',
        '^ (how (do|does) !(i|you|my|it)) * (work|~affect|form) * +5',
        '* (difference between) * +2',
        '* (events that (occurred|happened|took place)) * +3',
        '^ ((make|prepare|fix) (dinner|lunch|breakfast) !(with|reservation|plans)|<occasion> with <food>) * +2',
        `^ (translate|how ((do|would|can) (you|i|they)|to) (say|spell|pronounce)|<whatIs> the [{word}] word for
          |(spanish|french|german|italian) for) * +10`,
        '* ((on|of) <planet>) * +3',
        `* (meaning|definition|singer|actors|founders|release date|explained|recommendations|reviews|origin
          |pros and cons|in (rhyme|verse)) $ +4`,
        // Idioms, unless an installed app has that name.
        `^ (open !{appLabel} (fire|sesame|wide|arms|bar|air|wound|and shut|for business|up to {word}
          |to (suggestions|ideas|interpretation)|[up] your (eyes|ears|mouth|mind|heart))) [(on|at) *] $ +3`,
        '^ (launch !{appLabel} (party|pad|window|day|codes|[the] (~rocket|~missile))) $ +4',
        '^ (access (denied|granted)|load (bearing|balancing|the (dishwasher|car|washer))|pull up your socks) $ +4',
        '^ (open (heart|source|ended|relationship|world|water|mic|house|minded)) * +1',
        '* (list of [all] [the] [{integer}] <knowledgeSet> !(i|to)) * +4',
        `^ (<open> (a|an) !(web|new|browser|map|<tool>|[{word}] (<appNoun>|<documentNoun>|<mediaNoun>|<featureNoun>
          |<popularApp>|<callNoun>))) * +2`,
        '^ ((write|compose|draft) [me] (a|an) !note [{word}] (email|letter|poem|essay|story|speech)) * +8',
        '^ ((what|when|who) (was|sent|made) the (first|longest|earliest) !(<event>|alarm|reminder|note)) * +4',
        '* (~calorie|carbs|protein) * ({from:unitName} of {word}) * +5',
        '^ (how much is (a|an) !({currency}|{unit}) {word} in) * -0.5',
        '^ (<show> [me] the [latest] (report|statement|article) (about|on)) * +1',
        '^ ((launch|opening) (date|of|hours)) * +2',
        '^ (what is (daylight [saving|savings]|screen|prime|half|real|space) time) $',
        '^ (write|compose) * (note|message|text) * (in (rhyme|verse|the style of)) * +5',
        `^ ((write|compose|draft|give|find|<want>) [me] [a|an|some] <writingStyle> (~message|~text|~note|~card|~letter)
          !([to {word}] (saying|that))) * +5`,
        '^ ((plan|organize|design|prepare) [me] (a|an|my) [{word}] (trip|vacation|diet|menu|routine|itinerary)) * +5',
        '* (in (python|java|javascript|arduino|html|sql)) $ +3',
        '^ (remind me (who|why|how !(much time|long)|what (a|an)) !<ownItemAhead>) * +7',
        `... (what (should|can|do) i (do|know)|how do i {word} (it|that|this)|is (that|this) normal
          |any (tips|advice)) $ +2`,
        '^ ((write|give) me (a|an|some) [{word}] (~text|~message)) * +6',
        '^ (tell [my|the] {word} (a|an) [{word}] (story|joke|riddle)) * +3',
        '^ ((reply|respond|answer) (with|in) [just|only] (one|a single|{integer}) (~word|~sentence)) * +11',
        '^ ((make|write|give) me a list (of|with) [{word}] (ideas|tips|questions|ways|reasons|names)) * +4',
        '^ ((write|draft) (a|an) (resignation|absence|excuse|complaint) <note>) * +4',
        '* ((keyboard|typing|shutter) ~sound) * +2',
        '^ (<whatIs> the (next|last|previous) <track> (on|of|in|called)) * +2',
        '^ [the] ((sales|trading|blood|search|traffic) volume|silence of|{word} (vs|versus) {word}) * +3',
        '^ (what (a|an) {word} {word}) $ +2',
        '^ ((access|load|launch) (denied|granted|control|bearing|balancer|balancing|failed|pad|time|times)) * +2',
        '* (price of (gold|silver|oil|gas)) * +3',
        `^ (how many {unit} (does|do|should) [a|an] !({unit}|{number}|it|i|you) {word} (sleep|live|weigh|eat
          |drink|need)) * +2`,
        // Trivia, in which a title or a term may contain the words of a command.
        '^ (<questionStart> <triviaNoun> !<ownItemAhead>) * +8',
        '^ <questionStart> * (<triviaVerb> !<ownItemAhead>) * +5',
        '^ (which of the following|[<whatIs> the] story behind) * +7',
        '^ ((how much (is|does)|<whatIs> the price of) a pound of {word}) [cost] $',
        '^ <questionStart> * ((nato|un|opec|fed|g {integer}|ufc|wwe|senate) <event>) $ +2',
        '^ (where (to|can i) (exchange|buy|sell) {currency}) * +1',
        '^ ([in] what year !(is (it|this)|will it|<ownItemAhead>) {word}) * +7',
        `^ ([<whatIs>|where is] [the] (cast|characters|author|director|origin|plot|chords|function|purpose|causes
          |effects|examples) of !<ownItemAhead>) * +7`,
        '^ ([<whatIs>] [the] (odds|probability|~chance)) * (die|dice|~coin) * +6',
        `^ [<whatIs>|<show>] ([the|a|an] (definition|meaning|synonym|antonym|opposite|plural|formula) (of|for)|spell
          |what (rhymes with|do you call)) * +9`,
        `^ (<questionStart> !<ownItemAhead>) * (musical ~note|~note (on|in|of) (a|an) [{word}] (guitar|piano|scale
          |chord|octave)) * +6`,
        // Instructions in general: the object is indefinite or belongs to another product.
        '^ (!(<callVerb>|<textVerb>|get|send|give) {word} (someone|somebody) {word}) * +5',
        '^ ((<show> [me]|<want>|is there) (a|an) [good|free] <appNoun> (for|to|that)) * +4',
        '^ (((sort|reverse|shuffle|flatten|merge) a|{word} (duplicates|an element|elements) (from|to|in) a) list) * +6',
        '* (in (word|photoshop|windows)) $ +3',
        '^ (<create> (a|an) (<event> on (facebook|instagram|linkedin)|agenda for|[{word}] (template|website))) * +6',
        `^ ((remind me [of]|help me remember) the (formula|capital|rules|definition|lyrics|difference|<knowledgeSet>)
          !<ownItemAhead>|(warn|tell) me if (i'm|i am) wrong) * +8`,
        '^ ((another|a|more) <track> (like|similar|by)) * +2',
        '^ (book (recommendations|reviews|ideas|club|summary|report|of)) * +3',
        // Requests for news and recipes.
        `^ [<show>|<want>] ([any|the] [latest] (news|articles|updates|headlines) (on|about) !(<ownItemAhead>
          |<messagingApp>|[{word}] (<weather>|<precipitation>))) * +8`,
        '^ (is there (gluten|dairy|sugar|caffeine|alcohol) in) * +2',
        // Questions about alarms, lists and the like in general, not about the user's own.
        '* ((car|smoke|fire|burglar|security|house) ~alarm) * +1',
        `^ (who|why|define|explain|recommend|(how much|what) (is|does) (a|an)|where (can i|to) buy) *
          <featureNoun> * +6`,
        '^ (how (to|(do|does) !(i|you|my|it|the|{dateTime}))) * <featureNoun> * +6',
        '* ((best|loudest|cheapest) [{word}] <featureNoun>) * +6',
        `^ ([when|where] (do|does|did|are|were|can|is) [a|an] <featureNoun> !(set|on|running|active|scheduled|going
          |still)) * +4`,
        '^ ([<whatIs>|tell [me]|give me] [the|a|some] <essayTopic> (of|about|for|to|on) !my) * <featureNoun> * +6',
        '^ ((show|teach|tell) me how (to|you) !(<convert>|calculate|solve)) * [<featureNoun>] * +7',
        '* (the (word|term|phrase) <featureNoun>) * +5',
        '^ (where (do|does|did)) * <featureNoun> * (come from|originate) $ +3',
        '^ (is it (bad|good|healthy|safe|rude|better|normal) to) * <featureNoun> * +4',
        `^ ((which|what|is|are) [a|an] (<featureNoun>|snoozing) [{word}] [is|are] [the] (best|better|bad
          |healthy)) * +4`,
        // Other senses of weather words.
        '^ (what temperature (should|do|does|is (a|an))) * +1',
        '* (<event>|<weather>|<precipitation>) * (news|~headline|economy|~affect) * +4',
        '* (<weather>|<precipitation>) * <newsTopic> * +3',
        '* <newsTopic> * (<weather>|<precipitation>) * +3',
        '* ((temperature|temp) ... <food>|<food> (hot|cold)|(hot|cold) <food>) * +2',
        `^ [<whatIs>|<show>] ((current|latest|world|recent|historical|major) events
          |[the] (highest|lowest|hottest|coldest) temperature (ever|recorded)) * +4`,
        '^ (set|<raise>|<lower>|change|turn) ([the] (temperature|heat|thermostat)) * +2',
        '* (<weather>|time|day) * (on <planet>) * +5',
        '^ (<whatIs> the climate of|what (temp|temperature) (for|to)) ... +1',
        '* ((ideal|proper|safe|recommended) (temperature|temp|humidity)|wind (power|energy|~turbine)|solar wind) * +4',
        '* <precipitation> * ((per|each) year|in history) * +5',
        // Remarks and qualified requests, which must not delete anything.
        '(<delete>|<stop>) * (except|but|other than|apart from|besides) * +14',
        '^ (i [just|already|accidentally] (deleted|removed|erased|missed)) ... (<featureNoun>|<event>) ... +4',
      ],
    },
    {
      intent: NO_INTENT,
      buildSlots: requireHistoricalYear,
      patterns: ['* (<precipitation>|<weather>|temperature|<event>|lists|value|worth) * (in {year:integer}) $ +5'],
    },
  ],
};
