import type { Grammar } from '../../nlu/grammar/types';
import { POPULAR_APPS } from './popularApps';
import { buildOpenSlots } from './slots';

export const grammar: Grammar = {
  classes: {
    open: '~open [up]|launch|(pull|bring|fire|start|boot|load) up|access|load',
    goTo: 'go (to|into|on)|take me to|(switch|navigate|get|head) to|get (into|on)|visit',
    popularApp: POPULAR_APPS,
    appNoun: '(app|application) +2',
    documentNoun: `~file|~document|~doc|~pdf|docx|spreadsheet|excel|xlsx|csv|presentation|slides|slideshow|deck
      |powerpoint|pptx|ebook|epub|txt|zip|odt|ods|~invoice|~receipt|contract|agreement|lease|budget|cv|resume|manual
      |boarding pass|payslip|statement|tax return|certificate|syllabus|thesis|scan|~download|attachment`,
    mediaNoun: `~photo|~picture|pic|image|screenshot|jpg|png|video|clip|recording|voice (memo|note)|audio|book|~ticket
      |report|passport|mp`,
    tool: `(file (manager|explorer|browser)|files) {tool=files} | ([storage|junk|phone] cleaner) {tool=cleaner}
      | (step (counter|tracker)|pedometer|steps) {tool=steps} | camera {tool=camera}
      | [document] scanner {tool=scanner} | [voice] calculator {tool=calculator} | (notes|notepad) {tool=notes}
      | lists {tool=lists} | [unit|currency] converter {tool=converter} | [phone] benchmark {tool=benchmark}
      | (tools [page]|toolbox) {tool=tools} | (conversations|(chat|conversation) history) {tool=conversations}
      | memory {tool=memory}`,
  },
  rules: [
    {
      intent: 'file.open',
      endsAtConjunction: true,
      buildSlots: buildOpenSlots,
      examples: ['Open my rental agreement', 'Show me the latest invoice'],
      patterns: [
        '^ <open> {query:phrase} ?<documentNoun> +3.5',
        `^ (<open>|<show> [me]|play) {query:name} ?((file|document|pdf|spreadsheet) [<named>] {word}
          |voice (memo|note)) {query:phrase} +4`,
        `^ (<open>|(show|view|display|find) [me]) {query:phrase} ?(file|document|pdf|spreadsheet|presentation|docx
          |xlsx|txt) $ +6`,
        `^ ((show|display|find|view|see|read|get|look (at|for)|search for|locate|<want>|where is|where's) [me] !(me|a
          |an|how)) {query:name} ?<documentNoun> +1.5`,
        `^ ((show|display|find|view|see|read|play|watch|listen to) [me] !(me|a|an|how|some|pictures|photos|images))
          {query:name} ?<mediaNoun> +1`,
        '^ (<open> (the|my|our|that)) {query:name} ?<mediaNoun> +3',
        '^ (the|my) {query:name} (open it [up]) $ +1',
        '^ (<open> (the|my|our|that)) {query:name} {isCapitalized=false} +2.8',
        '^ <open> {query:name} ?(!(my|the|all|sticky|google) {word} (notes|calendar|schedule|timetable)) $ +2',
      ],
    },
    {
      intent: 'app.open',
      buildSlots: buildOpenSlots,
      examples: ['Open Maps'],
      modifiers: `(on|in|from|with) [my|the] (phone|galaxy|samsung|pixel|iphone|ipad|tablet|laptop|computer|pc|mac
        |chromebook|android|[smart] tv|watch|device)`,
      patterns: [
        '^ <open> {query:name} +1.5',
        '... <open> {query:name} ?(<popularApp>|<appNoun>)',
        '^ (<goTo> my) {query:name}',
        '^ (start|run|begin|use|<goTo> -1) {query:name} {isCapitalized=true}',
        `^ (<open>|<goTo>|start|run|use|begin|activate|turn on|<show> [me]|<want>|play
          |enter) {query:name} ?<appNoun> [opened] +2`,
        `^ (<open>|<goTo>|start|run|use|begin|activate|turn on|<show> [me]|watch|play !(music|spotify|pandora)
          |get me into|log (in to|into)|put [on]|bring|<want> +1) {query:strict} ?([my|the] <popularApp>) +2.5`,
        '^ [<open>|<goTo>|start|run|use|show [me]|view] _ ([the|my] {query:appLabel}) $ +1',
        `^ (<open>|<goTo>) {query:strict} ?([my|the] (email|mail|inbox|browser|gallery|messages|contacts|music|photos
          |maps|bank)) $ +4`,
        '^ {query:strict} ?<popularApp> [app] $',
      ],
    },
    {
      intent: 'tool.open',
      examples: ['Open the file manager', 'Scan a document'],
      patterns: [
        '^ (<open>|<goTo>|start|run|use) {query:strict} ?([the|my] <tool>) $ +6',
        "^ ((test|benchmark) (my|this|the) (phone|phone's) [speed|performance]|run a benchmark) {tool=benchmark} $ +3",
        '^ (scan [a|this|the|my] (document|page|receipt|paper|this)) {tool=scanner} $ +3',
        `^ ((show|browse) [me] [my|the] (files {tool=files}|tools {tool=tools}
          |conversations {tool=conversations})) $ +3`,
        '^ ((clean [up]|free up|clear) [my|the|some] (phone|storage|space|junk [files]|cache)) {tool=cleaner} $ +3',
        '^ ((take|snap|shoot) (a|my) (photo|picture|pic|selfie)|(record|shoot|take) a video) {tool=camera} $ +3',
      ],
    },
  ],
};
