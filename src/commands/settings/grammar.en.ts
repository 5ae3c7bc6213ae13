import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    systemSwitch: `(wifi|wi fi|wireless) {systemPage=wifi} | bluetooth {systemPage=bluetooth}
      | (airplane|aeroplane|flight) mode {systemPage=airplaneMode} | (location|gps) {systemPage=location}`,
    systemPage: `<systemSwitch>|(display|screen|brightness) {systemPage=display}
      |(sound|audio|ringtone) {systemPage=sound}|battery {systemPage=battery}|storage {systemPage=storage}
      |(system|phone|android|device) {systemPage=main}|text to speech {systemPage=speechOutput}`,
    settings: 'settings|setting|preferences|options',
    appSetting: `((battery|power) (saver|saving)|low power) [mode] {setting=batterySaver}
      | ((read|reading) (aloud|out loud)|(spoken|voice) (replies|answers|responses)) {setting=readAloud}
      | message announcements {setting=announceMessages}`,
    theme: '((dark|night) {theme=dark}|light {theme=light}|(system|automatic) {theme=system})',
    homeMode: `orb {homeMode=orb} | orbit {homeMode=orbit} | conversation {homeMode=conversation}
      | wave {homeMode=wave} | minimal {homeMode=minimal}`,
    language: '(spanish|español) {language=es} | english {language=en}',
    switchTo: '(switch|change|set|go) [over] [to]',
  },
  rules: [
    {
      intent: 'settings.open',
      examples: ['Open settings', 'Open Wi-Fi settings'],
      patterns: [
        '^ [<open>|<goTo>|<show>|change] ([<systemPage>|nimbo|launcher|app] <settings>) $ +3',
        '^ (change|set|choose|pick|<open>) [new] (~wallpaper|~background) {route=Backgrounds} $ +3',
        '^ (change|set|adjust|increase|decrease|lower|raise|dim|turn) [screen] brightness {systemPage=display} ... +2',
        '^ [turn|switch] <systemSwitch> (on {isOn=true}|off {isOn=false}) $ +3',
        '^ (<open>|(<enable>|connect to) {isOn=true}|(<disable>|disconnect) {isOn=false}) <systemSwitch> $ +3',
        '^ (<open>|<show>|get|buy|upgrade to|subscribe to) (premium|subscription) {route=Premium} $ +3',
      ],
    },
    {
      intent: 'settings.set',
      examples: ['Turn on battery saver', 'Switch to dark mode'],
      patterns: [
        '^ (<enable> {isOn=true}|<disable> {isOn=false}) <appSetting> $ +3',
        '^ [turn|switch|put] <appSetting> (on {isOn=true}|off {isOn=false}) $ +3',
        '^ (<disable> [the] (dark|night) (mode|theme)|[turn] dark mode off) {theme=light} $ +3',
        '^ [<switchTo>|<enable>] (<theme> (mode|theme)|theme to <theme>) [on] $ +3',
        '^ [<switchTo>|<enable>] (<homeMode> [home] mode|home [screen] [mode] to <homeMode> [mode]) $ +3',
        '^ (<switchTo> [[the|your|my] language to]|(speak|talk) [to me] [in]) _ <language> $ +3',
        `^ (save (battery|power) {setting=batterySaver}
          |announce [my|new|incoming] messages {setting=announceMessages}) {isOn=true} $ +3`,
        '^ (stop announcing [my] messages) {setting=announceMessages} {isOn=false} $ +3',
      ],
    },
  ],
};
