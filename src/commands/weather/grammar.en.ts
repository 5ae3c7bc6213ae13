import type { Grammar } from '../../nlu/grammar/types';
import type { WeatherQuerySlots } from './slots';

export const grammar: Grammar = {
  classes: {
    weather: '(weather|weathers|~forecast|forecasted|day outlook) +2',
    weatherMeasure: `~temperature|~temp|humidity|wind (speed|chill)|(uv|heat) index|air quality|pollen [count]
      |dew point|(barometric|air) pressure|visibility|conditions|climate|precipitation|rainfall|snowfall
      |radar|doppler|uv`,
    precipitation: `~rain|~snow|~storm|~thunderstorm|~snowstorm|~shower|~hail|sleet|~drizzle|fog|frost|ice|thunder
      |lightning|~wind|~tornado|tornadoes|~hurricane|~blizzard|~flood|sunshine|~cloud|heat [wave]|~freeze
      |flurries|~pour`,
    weatherState: `sunny|cloudy|rainy|snowy|windy|foggy|stormy|humid|muggy|overcast|icy|breezy|chilly|hot|cold|warm
      |cool|freezing|dry|wet|clear|nice|hotter|colder|warmer|cooler|sunniest|hottest|coldest|warmest
      |below zero|scorcher`,
    weatherGear: `umbrella|raincoat|rainjacket|jacket|coat|sweater|sunscreen|sunblock|sunglasses|boots|gloves|mittens
      |scarf|shorts|sandals|hat|sleeves|hoodie|shovel|coats|jackets|snow tires|rain gear|layers`,
    weatherWord: `{dateTime}|outside|outdoors|out|here|current|currently|local|like|going|expected|predicted|supposed
      |likely|overnight|later|soon|next|all day|average|high|low|highest|lowest|(my|this|the) area|near me
      |[degrees] (celsius|fahrenheit)|{degrees:integer} ~degree|get|getting|~start|~stop|coming|very|still|<ask>
      |<show>|how|doing|~look|~feel|~blow|fast|strong|bad|heavy|severe|above|below|on the way|possible|~day|sky
      |skies|~chance|~wear|need|bring|highs|lows|end|last|arrive|hit|due|much|many`,
  },
  rules: [
    {
      intent: 'weather.query',
      modifiers: '<weatherWord>',
      buildSlots: ({ dateTime }: WeatherQuerySlots) => ({ dateTime }),
      patterns: [
        '* <weather> *',
        "[<ask>|<show>|how is|how's] <weatherMeasure> [(in|for|at) ...|{place}] +0.3",
        '^ (what should i wear|how should i dress|should i (bundle up|dress warm)) [in {place}] $ +2',
        `^ ((what's|what is|what will|how's|how is) it [going to] [be|feel] [like]) [in {place}] _ {dateTime}
          [in {place}] $`,
        '^ (will|is) {dateTime} <weatherState> ...',
        '^ ((will i|am i going to) (be|get) <weatherState>) *',
        '^ (is|will) {place} (<weatherState>|<precipitation>)',
        '^ <precipitation> (in {place})',
        '* (will it <precipitation>) $',
        '^ (how much) <precipitation> ((did|will|are|do) (we|i)|is|fell|has) ...',
        `[<ask>] ((is|will|does|did|was|would) it|it (is|will)|it's|(is|are|will) there|are we|will we|do we
          |are they (calling for|predicting)|(should|can) (i|we) expect) ... (<precipitation>|<weatherState>
          |degrees) ...`,
        '^ (are|will) (the (roads|streets)) (<weatherState>|slippery|slick|bad|flooded) ...',
        '^ (is|are|will) ... <weatherGear> ... (needed|necessary|required) ...',
        `^ ((do|will|should|would|shall|must) (i|we)|am i) [need|bring|take|wear|pack|carry|grab
          |put on] ... <weatherGear> ...`,
        '(~wear|need|bring|take|pack) <weatherGear> -1',
        '^ ((can|could) i wear) ... <weatherGear> ... {dateTime}',
        '^ (how (<weatherState>|many degrees)) (it|{dateTime}|outside|is {place}) ... +1',
        '^ (when|what|which) (<weatherState> day) {dateTime}',
        '^ ((is|will) (it|{dateTime}) [be|going to be] a (good|nice|<weatherState>) (day|night|weekend)) *',
        `^ ((is|will) it [be|going to be|get|reach|hit]) [around|about|over|under|above|below] {degrees:integer}
          ... ~degree ...`,
        `(<precipitation>|<weatherState>|<weatherMeasure>) & ({dateTime}|outside|on the way|doing|blowing|next|above
          |below|~chance) -1`,
        '[<ask>] ... <precipitation> ... ({dateTime}|outside|soon|later|coming|start|stop) ... -1',
        `^ ([for] <ask>|how (bad|strong)) * ((the|this) (~storm|~thunderstorm|rain|snow|wind|fog|heat|cold)) (last|end
          |clear|arrive|hit|begin|continue|blowing|be|{dateTime}) ...`,
        '^ [<whatIs>|what will] (the (high|low|highs|lows)) [(in|for) ...]',
        '^ (is|will) (the sun) (shining|shine|out|come out)',
        '^ (when|what time) (sunrise|sunset|the sun (rise|set|come up|go down)) [in ...] $',
        `^ ((how is|how's|what's|what is|how does|what does) it) [~look|~feel] [like] (outside|out [there]
          |outdoors) ...`,
        '... (~chance|probability|possibility|risk|odds|likelihood|inches) (of|for|that|it) <precipitation> ... +1',
        '... <precipitation> (~warning|~alert|advisory|advisories|~watch|report|expected|totals) ... +1',
      ],
    },
  ],
};
