import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    open: '~open [up] | launch | go (to|into) | take me to | (pull|bring|fire|start|boot|load) up | switch to | access | load',
    appNoun: '(app | application) +2',
    documentNoun: `~file | ~document | ~doc | ~pdf | docx | spreadsheet | excel | xlsx | csv | presentation | slides | slideshow | deck | powerpoint | pptx
  | ebook | epub | txt | zip | odt | ods | ~invoice | ~receipt | contract | agreement | lease | budget | cv | resume | manual | boarding pass
  | payslip | statement | tax return | certificate | syllabus | thesis | scan | ~download | attachment`,
    mediaNoun:
      '~photo | ~picture | pic | image | screenshot | jpg | png | video | clip | recording | voice (memo|note) | audio | book | ~ticket | report | passport | mp',
    tool: `(file (manager|explorer|browser) | files) {tool=files} | ([storage|junk|phone] cleaner) {tool=cleaner}
  | (step (counter|tracker) | pedometer | steps) {tool=steps} | camera {tool=camera} | [document] scanner {tool=scanner}
  | [voice] calculator {tool=calculator} | (notes|notepad) {tool=notes} | lists {tool=lists} | [unit|currency] converter {tool=converter}
  | [phone] benchmark {tool=benchmark} | (tools [page]|toolbox) {tool=tools} | (conversations|(chat|conversation) history) {tool=conversations}
  | memory {tool=memory}`,
  },
  rules: [
    {
      intent: 'file.open',
      examples: ['Open the rental agreement', 'Show me the latest invoice'],
      patterns: [
        '^ <open> {query:phrase} ?(<documentNoun>|<mediaNoun>) +2.5',
        "^ ((show|display|find|view|see|read|get|look (at|for)|search for|locate|where is|where's) [me] !(a|an|how)) {query:name} ?<documentNoun> +1.5",
        '^ ((show|display|find|view|see|read|play|watch|listen to) [me] !(a|an|how|some|pictures|photos|images)) {query:name} ?<mediaNoun> +1',
        '^ (<open>|<show> [me]|play) {query:name} ?((file|document|pdf|spreadsheet) [<named>] {word}|voice (memo|note)) {query:phrase} +4',
        '^ (<open> (the|my|our|that)) {query:name} +1.5',
      ],
    },
    {
      intent: 'app.open',
      examples: ['Open Maps'],
      modifiers: '(on|in|from|with) [my|the] (phone|iphone|ipad|tablet|laptop|computer|tv|watch|device)',
      patterns: [
        '^ <open> {query:name} +1.5',
        '^ (<open>|start|run|use|<show> [me]|<want>|play|enter) {query:name} <appNoun> [[<named>|for] {query:name} | opened] +1',
        '^ (start|run) {query:name}',
        '^ [<open>|start|run|use|show [me]|view] [the|my] {query:appLabel} $ +1',
      ],
    },
    {
      intent: 'tool.open',
      examples: ['Open the file manager', 'Scan a document'],
      patterns: [
        '^ (<open>|start|run|use) {query:strict} ?([the|my] <tool>) $ +3',
        '^ ((take|snap|shoot) (a|my) (photo|picture|pic|selfie) | (record|shoot|take) a video) {tool=camera} $ +3',
        '^ (scan [a|this|the|my] (document|page|receipt|paper|this)) {tool=scanner} $ +3',
        '^ ((clean [up]|free up|clear) [my|the|some] (phone|storage|space|junk [files]|cache)) {tool=cleaner} $ +3',
        `^ ((test|benchmark) (my|this|the) (phone|phone's) [speed|performance] | run a benchmark) {tool=benchmark} $ +3`,
        '^ ((show|browse) [me] [my|the] (files {tool=files}|tools {tool=tools}|conversations {tool=conversations})) $ +3',
      ],
    },
  ],
};
