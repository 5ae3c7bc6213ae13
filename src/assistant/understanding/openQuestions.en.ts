import { NO_INTENT, type Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    openTopic: `news | ~headline | ~recipe | lyrics | ~stock | ~share price | ~calorie | definition | meaning
      | synonym | wikipedia | ~joke | ~poem | essay | ~story | history | population | season | ~movie | ~film
      | invented | discovered | ~idea | ~tip | advice | ~fact | cook | bake | oven | fridge | ever | planet | mars
      | moon | in the world | on earth | in space | of the sun | ~email | ip address | is it true
      | (average | typical | what (kind | type) of) climate | climate change | (body | boiling | melting | internal
      | room) temperature`,
    fixture: `door | doors | ~window | garage | trunk | gate | ~blind | ~curtain | car | engine
      | [bank | new] account !app | bottle | jar`,
  },
  rules: [
    {
      intent: NO_INTENT,
      patterns: [
        '* <openTopic> * +2.5',
        "^ (who|who's|whose|why|define|explain|translate|recommend|suggest|compare|teach) * +3.5",
        '^ (how (do|does|did|can|could|would|should|to)) * +2',
        `^ (when (did | was | were) | where (did | does | do | was) | what (causes | caused | happened | happens
          | makes) | what (kind | type | kinds | types) of) * +1.5`,
        "^ ((what is|what's) (a|an)) * +2",
        '^ (what (does|do) !(i|we)) * (mean|stand for|do) $ +3',
        '^ (write|compose|draft|make up) * (about|on how) * +2.5',
        '^ (<open>|start) ... <fixture> $ +3',
        '^ (what temperature (should|do|does)) * +1',
        `* ((alert | notify | tell | update | send) me | let me know | ~notification | ~alert) * (news | ~stock
          | ~headline | ~update | price | prices) * +7`,
        '* (<event>|<weather>|<precipitation>) * (news|~headline|economy|~affect) * +4',
        `^ [<whatIs> | <show>] ((current | latest | world | recent | historical | major) events
          | [the] (highest | lowest | hottest | coldest) temperature (ever | recorded)) * +4`,
        '^ (book|reserve) ([a|an|me a] (table|flight|hotel|room|ticket|taxi|cab|ride|car)) * +4',
        '^ (set|<raise>|<lower>|change|turn) ([the] (temperature|heat|thermostat)) * +2',
        '* ((car|smoke|fire|burglar|security|house) ~alarm) * +1',
        '^ (how (do|does) !(i|you|my|it)) * (work|~affect|form) * +5',
        '* (difference between) * +2',
        '(<delete>|<stop>) * (except|but|other than|apart from|besides) * +14',
      ],
    },
  ],
};
