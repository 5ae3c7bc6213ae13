import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    note: '([sticky] note|memo|memorandum|post it [note]|([sticky] notes|memos) {all=true}) +2',
    noteWord: `new|quick|short|personal|private|shared|(on|in|from|using) [my|the] (phone|iphone|ipad|tablet|laptop
      |computer|notes app|[google] keep|onenote|evernote|outlook)`,
  },
  rules: [
    {
      intent: 'note.create',
      examples: ['Take a note: the gate code is 4417'],
      modifiers: '<noteWord>',
      patterns: [
        `(<create>|write [down]|take [down]|jot [down]|leave|compose|draft|save|record|type|dictate|post
          |<want> (a|an)) {title:name} (!(notes|memos) <note>) [<named> {title:name}]
          [(saying|(that|which) (says|reads)|that|:|to say) {text:text} +5]`,
        `(<create>|write [down]|take [down]|jot [down]|leave|compose|draft|save|record|type|dictate|post
          |<want> (a|an)) {title:name} (!(notes|memos) <note>) ($ +0.5|[_ to] {text:phrase}) +2`,
        '^ (<open>|use) ... (and|to) <create> <note> {text:phrase} +3',
        '^ ((note|write|jot) [this|it] down [that +8]|note (that|to self|:) +8) {text:text} +2.5',
        '^ ((take a note|(note|write|jot) down) !!((i|we) ((need|have) to|must|should))) {text:text} +10',
        '^ (add|put|save|write) {text:text} ((to|in|into|as) [my|a|the] [new] (~note|memo)) $ +3',
        '^ (open a [new] <note> and (write|type|put)) {text:text} +3',
        '^ (take notes) $ +2',
        '^ <create> (<note> <named>) {title:name} +2.5',
        '^ ((jot|write) something down|(create|make|write) notes) $ +1',
        '^ (<create> a reminder note) {text:phrase} +6',
      ],
    },
    {
      intent: 'note.query',
      examples: ['Read my last note'],
      modifiers: '<noteWord>|<all>|<position>|<existing>|<aloud>|{dateTime}|[i] (wrote|took)|written|stored',
      patterns: [
        `((<show>|<whatIs> (in|on|my|the <position>|the !!notes)|what does|what do|do i have|are there|<want> (the|my)
          |play|go to|where is|where's|what did i (write|put) in +3) [me]) {query:name} <note> [say]
          [(<about>|<named>|for|on|with|from|that says) {query:name}|...] +0.5`,
        '^ open (!notes <note>) [(<about>|<named>|for|with) {query:name}] +1',
        '^ open <note> (<about>|<named>) {query:name} +1',
        '^ [my] <note> [(<about>|<named>|for|from) {query:name}] $ -1',
        '^ ((what|which|how many) <note> (do i|did i|have i|i|are there !in)) ...',
        '^ (<open> [my|the] ({dateTime}|<noteWord>|keep|<position>) <note>) $ +4',
      ],
    },
    {
      intent: 'note.append',
      examples: ['Add sunscreen to my holiday note'],
      patterns: [
        '^ (add|append) {text:text} (to (my|the) !(new|note|memo|<position>)) {query:name} (note|memo) $ +5',
        '^ (add|append) {text:text} (to (my|the) <position> (note|memo)) $ +5',
        '^ (add|append) {text:text} (to (my|the) (note|memo) (<about>|<named>)) {query:name} $ +5',
        '^ ((add|append) to (my|the)) {query:name} ((note|memo) [that|:]) {text:text} +7',
      ],
    },
    {
      intent: 'note.delete',
      examples: ['Delete my last note'],
      modifiers: '<noteWord>|<all>|<position>|<existing>|{dateTime}',
      patterns: ['^ <delete> {query:name} <note> [(<about>|<named>|for|from) {query:name}] $ +1'],
    },
  ],
};
