import type { Grammar } from '../../nlu/grammar/types';
import { requirePreviousIntent } from '../requirePreviousIntent';

export const grammar: Grammar = {
  classes: {
    volume: '(volume [level]|loudness) +2',
    sound: '~sound|audio|~speaker|music|media|voice|vocals|tunes|song|it|this|that|yourself|phone|everything|noise',
    raise: `(~increase|increased|~raise|raised|boost|amplify|(turn|crank|pump|bump|bring|put|kick) up
      |turned up) {action=up}`,
    lower: `(~decrease|decreased|~lower|lowered|~reduce|reduced|soften|drop|(turn|bring|put|tone|quiet|slow|pipe
      |dial) down|turned down) {action=down}`,
    louder: '(up|louder|higher|high|loud|loudly|greater) {action=up}',
    quieter: '(down|quieter|softer|lower|low|soft|softly|quietly|less (loud|noisy)) {action=down}',
    volumeLevel: `({level:integer} (%|percent|{isUnitless=true})
      |(max|maximum|full|highest|loudest|the top) {level=100}
      |(min|minimum|lowest) {level=5}|(half|medium|halfway) {level=50}) [level|volume]`,
    volumeWord: `[by] {level:integer} (%|percent)|by {level:integer} {isUnitless=true}
      |[by] {level:integer} (~level|~notch|~step|~point) {isUnitless=true}
      |a (little [bit]|bit|lot|notch|tad|touch)|slightly|some
      |more|much|way|extra|(ring|ringer|ringtone) {stream=ring}|alarm {stream=alarm}|<sound>|player`,
    track: '(~song|~track|~tune|episode|chapter) +1',
    playback: `<track>|music|playback|audio|podcast|video|player|playlist|spotify|pandora|tunes|radio|audiobook
      |playing|album|media`,
    trackWord: `(on|in|from|using|of) (this|the|my) [particular] (playlist|list|album|queue)|current|very|instead
      |one|two|ahead`,
    flashlight: "[phone|phone's] (flashlight|flash light|torch|flash) +2",
  },
  rules: [
    {
      intent: 'volume.set',
      examples: ['Turn the volume up', 'Set the volume to 40 percent'],
      modifiers: '<volumeWord>',
      patterns: [
        '... {action=set} <volume> ... ((to|at|on) [the] [level] <volumeLevel>) ... +2',
        '[set|make|put|change|adjust] {action=set} (<volume> <volumeLevel>|<volumeLevel> <volume>) $ +1',
        '(change|set|adjust|control) <volume> {action=set}',
        `^ [turn|put|crank] [<volume>] ((all the way up|up all the way) {level=100}
          |(all the way down|down all the way) {level=0}) {action=set} $ +1`,
        '^ adjust (sound|audio) {action=set} $',
        '[<whatIs>|<show>] <volume> [control|settings] $ -1',
        '... (<raise>|<lower>) ... <volume> ...',
        '^ (<raise>|<lower>) $ +0.5',
        '^ (<raise>|<lower>) <sound>',
        '^ {action=set} (set|turn|put|<raise>|<lower>) <sound> [up|down] ((to|at) [level] <volumeLevel>) $',
        '... <volume> ... (<raise>|<lower>|<louder>|<quieter>) ...',
        '^ (<sound> (<louder>|<quieter>)) $',
        '^ (~speak|~talk) ... (<louder>|<quieter>) ...',
        '^ [speak|talk|be|go|get] (<louder>|<quieter>) $',
        '* ((turn|bring|crank|tone) (it|that|this) (<louder>|<quieter>)) $',
        '^ (turn|make|bring|crank|pump|put|keep|play|<want>) <sound> (<louder>|<quieter>) +0.5',
        `^ (turn|make|switch) ((ringer|ringtone) {stream=ring}) (<louder>|<quieter>|off {action=mute}
          |[back] on {action=unmute}) $`,
        '[turn|switch|shut] (<volume>|~sound|audio|~speaker) (off {action=mute}|[back] on {action=unmute}) $ +1',
        '(mute|<disable>|cut|no) {action=mute} (<volume>|~sound|audio|~speaker) +1',
        `(unmute|un mute|<disable> (mute|silent mode)|(<enable>|restore) [the] (sound|audio|volume))
          {action=unmute} ... +2`,
        `[<enable>|put|set|go] ((silent|mute|quiet) mode [on]|(on|to) (mute|silent)|mute (on|enabled)) {action=mute}
          [(for|until|till) *] +2`,
        '^ (mute|silence) {action=mute} [all|[the|my|your] (device|notifications|tv|voice)] [(for|until|till) *] $ +1',
        `^ ([be|stay|keep|go|remain] [extra] (quiet|silent|mute)|shut up|hush|shush|shh|stop (speaking|making noise))
          {action=mute} [(for|until|till) *|...] -0.3`,
        `^ ((stop|no|no more|quit) (talking|speaking)|(don't|do not) (talk|speak|say anything
          |make [a|any] (~sound|noise))) {action=mute} [(for|until|till) *]`,
        '^ [make] (more {action=up}|less {action=down}) (<volume>|sound|noise) $',
        '<volume> (too (high {action=down}|loud {action=down}|low {action=up}|quiet {action=up})) ... +1',
        '[(that|this|it) is] ... ((too|so|very) (loud {action=down}|noisy {action=down}|(quiet|soft) {action=up})) ...',
        '^ (not so loud) {action=down} $',
        "^ (i (can't|cannot|can not|can barely|can hardly) hear) [anything] {action=up} ...",
      ],
    },
    {
      intent: 'media.control',
      examples: ['Next song', 'Pause the music'],
      modifiers: '<trackWord>',
      patterns: [
        `[(play|go|move|skip|jump|hear|listen|give|put|start|begin|proceed|switch|change|advance|get|forward|queue
          |continue) ...] ((next|following|another|different) <track>|<track> (after this|[coming [on|up]] next
          |forward)) {action=next} [play] +1`,
        `^ [i (don't like|hate) this (<track>|one)] ^ ((play|hear) (something (else|different)|another)|skip [it]
          |change it) {action=next} $`,
        `^ (i (don't (like|want [to (hear|listen to)])|hate|am tired of) this [<track>]
          |(get rid of|i'm ((sick|tired) of|done with)) this <track>|new <track>) {action=next} $`,
        '^ (this <track>) ... next {action=next} $',
        '^ (~skip|stop|pass|end) ... (and|then) ... next {action=next} [<track>] +4',
        '^ (~skip|pass [on]|(go|move) past|change|switch|forward|advance) {action=next} ... <track> ... +1',
        '... skip [over] [it|this|that|forward] {action=next} $',
        '^ pause [it|this|that] {action=pause} $',
        '^ put <playback> (on (pause|hold)) {action=pause}',
        '^ (pause|temporarily stop|hold|halt|freeze|suspend) {action=pause} <playback> +1',
        '^ <stop> <playback> {action=stop} +0.5',
        '^ (resume|unpause|play|continue|keep|start) <playback> [again] {action=play} $ +0.5',
        '^ (resume|unpause|[hit|press] play) [it] {action=play} $',
        '^ (play (that|it|this) again) {action=previous} $',
        `^ [play] (previous [<track>]|(<track>|the one) before [this]|last <track> [again]|replay [that|it]
          |rewind) {action=previous} $`,
        `^ (play|replay|repeat|go [back] to|back to|return to|skip [back] to|rewind to|hear|listen to
          |put on) ... ((previous|last|prior|preceding) (<track>|one)|(<track>|one) before [this])
          {action=previous} [again] +1`,
        '^ ([go|skip|jump|move] back|replay|restart|rewind|repeat) <track> {action=previous} +1.5',
        '^ [play|go [on] to|move [on] to|skip to|jump to|put on] [the] next [artist|album] {action=next} $',
        '^ (<want>|play|get|give me) (a new <track>) {action=next} $',
        '^ (play|start|hear) <track> (again|over) {action=previous} +1',
      ],
    },
    {
      intent: 'flashlight.set',
      examples: ['Turn on the flashlight'],
      patterns: [
        `((<enable>|<want>|open|light) {isOn=true}|(<disable>|close) {isOn=false}) <flashlight>
          [for a (second|moment|bit)|(it's|i) *|on [(my|the) phone]|again|app] $`,
        '^ ((<want>|give me) [some] light) {isOn=true} $',
        '[turn|switch|put|shut|toggle] <flashlight> [on {isOn=true}|off {isOn=false}] $ -1',
      ],
    },
    {
      intent: 'battery.query',
      examples: ['How much battery is left?'],
      modifiers: "left|remaining|level|percentage|percent|status|life|charge|current|phone|phone's|low|full|doing",
      patterns: [
        "^ [<ask>|<show>|how is|how's] battery [do i have|i have|is|at] $ +1",
        `^ (is (my|the) (phone|battery) [fully] (charging|charged)|am i charging
          |how much (charge|power|juice) (do i have|is left)) $`,
      ],
    },
    {
      intent: 'flashlight.set',
      precondition: requirePreviousIntent('flashlight.set'),
      patterns: ['^ ([(turn|switch|shut) it] [back] (on {isOn=true}|off {isOn=false}) [again]) $ +3'],
    },
  ],
};
