import type { Grammar } from '../../nlu/grammar/types';
import { requirePreviousIntent } from '../requirePreviousIntent';
import { buildListSlots } from './buildListSlots';
import { GROCERIES } from './groceries';

export const grammar: Grammar = {
  classes: {
    list: '(~list|checklist|wishlist) +2',
    bareList: 'groceries|shopping|to do|todo|to dos|todos|tasks|chores|errands|things to do',
    addItem: `~add|~put|include|insert|append|place|write [down]|throw|stick|enter|save|jot down|note|pop|toss
      |tack|type|jot`,
    removeItem: '(<delete>|take|strike|knock|cut|pull|get !rid|move|exclude) {scope=items}',
    checkItem: '(cross|check|tick|mark|scratch) !(if|whether|to|my|the list|what|for|on) [off|out] {scope=check}',
    grocery: GROCERIES.en,
    listOwner: "my|the|our|this|that|today's|tomorrow's",
  },
  rules: [
    {
      intent: 'list.add',
      examples: ['Add milk, eggs and bread to my shopping list'],
      buildSlots: buildListSlots,
      patterns: [
        `<addItem> {items:phrase} ((to|on|in|onto|into) <listOwner>) {listName:name} <list>
          [(of|for|<named>) {listName:name}|...] +2`,
        '<addItem> {items:phrase} (to|on|in|onto|into) {listName:name} <list> [(of|for|<named>) {listName:name}] +1.5',
        `^ <addItem> {items:phrase} ((to|on) <listOwner>) {listName:name} <list> (and {addedItems:name} (too|as well)
          $|(and [also] !!<grocery>) {addedItems:name}) +2`,
        '^ (<addItem> (to|on)) {listName:name} <list> {items:phrase} +3',
        '<addItem> {items:phrase} ((to|on) [<listOwner>]) {listName:name} ?<bareList> +1',
        '^ [on|to|in|open|update] {listName:name} <list> _ [and] _ (<addItem>|with) {items:phrase} +2',
        '^ (update|edit) {listName:name} <list>',
        '^ (on|to) {listName:name} <list> <want> {items:phrase} added +2',
        '(<want>|make sure [that]) {items:phrase} ([to be] (added|put|is|are) (to|on)) {listName:name} <list> ... +1',
        '^ ((can|could) !(i|you)) {items:name} ((go|be (put|added)) (on|to) <listOwner>) {listName:name} <list> +1',
        `^ {items:name} ((needs to|has to|should|must) (go|be) [put|added] (on|to) <listOwner>)
          {listName:name} <list> +1`,
        '^ my {listName:name} <list> (needs|should (include|have)) {items:name} [added|on it] $',
        `^ ((<want>|get|list) !(my|the|a|all|everything|what|me)) {items:name} ((on|onto) <listOwner>)
          {listName:name} <list> $ +2`,
        '^ ([we|i] need to buy) {items:name} {listKind=shopping}',
        `^ (((we're|we are|i'm|i am|we ran|i ran) [all|almost|running] (out of|low on)|(we|i) need [more|some])
          !!([{word}] <grocery>)) {items:name} {listKind=shopping}`,
        '... <list> * (<addItem> (it|them|that)) ... +3',
        '^ <addItem> ([new] (item|entry)) $',
        '^ (add|buy) {items:strict} ?(<grocery> [[and] <grocery>]) {listKind=shopping} $',
        "^ ((don't forget|remember) to <addItem>) {items:phrase} ((to|on) <listOwner>) {listName:name} <list> +9",
        '^ {items:name} (to the) {listName:name} <list> $ -1',
      ],
    },
    {
      intent: 'list.query',
      examples: ["What's on my shopping list?"],
      modifiers: `<aloud>|<existing>|{dateTime}|all|~item|~thing !(to|i)|everything|anything|~name|contents|available
        |back|~look like|left|else|next|first|say|~contain|listed|written`,
      buildSlots: buildListSlots,
      patterns: [
        `^ (<ask>|<show>|remind me (of|what)|open|<want>) * (my|our) {listName:name} <list>
          [(of|for) {listName:name}|*]`,
        '((<show>|open|<whatIs>) [me] !(a|an)) {listName:name} (<list> !of) [(for|<named>) {listName:name}] -0.5',
        '^ (<ask>|<show>) * ((on|in) (the|this|that|any)) {listName:name} <list> [for {listName:name}]',
        '[<ask>|<show>] (the|this|that) {listName:name} (<list> !of) -1.5',
        '(<ask>|<show>) ... lists ... +2',
        '^ (<ask>|<show>) * (my (to do|todo|to dos|tasks|chores)) {listKind=todo} $',
        `^ (<whatIs>|<show>|what) [my] ((tasks|chores|errands|to dos|todos|jobs) {listKind=todo}) [to (do|be done)
          |[are] (left|pending)] $`,
        `^ (what [else] [do] (i|we) (need|have) to (do {listKind=todo}|get done {listKind=todo}
          |(buy|get|shop for) {listKind=shopping})) [at the store|from the store] $ +1.5`,
        '^ (what do (i|we) need (from|at) the (store|shop|supermarket|grocery store)) {listKind=shopping} $',
        `^ (what (must i buy {listKind=shopping}|must i do {listKind=todo}
          |groceries do (i|we) need {listKind=shopping})) $`,
        '^ {listName:name} (<list> !of) [contains|has] [what] -1.5',
        '^ (remind me (of|what|whats)) * ((on|in) my) {listName:name} <list> +7',
        '* (my|our) {listName:name} <list> ... -2',
        `^ (is|are|do (i|we) have|did i (put|add)) {items:phrase} ((on|in|to) <listOwner>) {listName:name}
          <list> ... +2`,
        '^ ((did|have) i (make|made|create|created|start|started) a) {listName:name} <list> +2',
        '^ (<whatIs> left to do) {listKind=todo} $',
        '^ (does <listOwner>) {listName:name} <list> (include|have|contain) {items:phrase} [on it] +3',
      ],
    },
    {
      intent: 'list.create',
      examples: ['Create a packing list'],
      modifiers: 'new|blank|empty|fresh',
      buildSlots: buildListSlots,
      patterns: [
        `(!(add|put|place|make sure) <create> [me]|add [a] [new]|build|write|compile|put together
          |(<want>|open|<show>) a (new|fresh|blank)) {listName:name} <list>
          [(of|for|<named>) {listName:phrase}|...] +1`,
        `^ (<create> [me] (a|an)) {listName:name} <list> [(of|for|<named>) {listName:name}] (with
          |and add) {items:phrase} [(on|in|to) it] $ +3`,
      ],
    },
    {
      intent: 'list.remove',
      examples: ['Take milk off my shopping list'],
      modifiers: '<existing>|entire|whole|completely',
      buildSlots: buildListSlots,
      patterns: [
        `(<removeItem>|<checkItem>) {items:phrase} (from|off [of|from]|out (of|from)|of <listOwner>) {listName:name}
          <list> [(of|for|<named>) {listName:name}|...] +2`,
        '<removeItem> {items:phrase} ((from|off) [<listOwner>]) {listName:name} ?<bareList> $',
        '<unwanted> {items:name} (<removeItem> (it|them|that) (from|off [of]|of)) {listName:name} <list> +2',
        `[<want>] {items:phrase} ([should|can|needs to|to] [be] (removed|deleted|erased|taken|crossed) [away|off
          |out] [from|of] <listOwner>) {scope=items} {listName:name} <list> ... +1`,
        '(<delete> {scope=items}|<checkItem>) {items:phrase} ((on|in) <listOwner>) {listName:name} <list> ... +2',
        '[<show>|open] {listName:name} <list> ([and] <delete> [it]) {scope=list} $',
        '^ (from|on|in|open) {listName:name} <list> _ [and] _ <removeItem> {items:phrase} ?(!it {word}) +2',
        '^ [make [sure]] my {listName:name} <list> ([is|(can|should) be] (blank|empty|clear|cleared)) {scope=all} $ +2',
        '^ <unwanted> {items:name} ((on|in) <listOwner>) {listName:name} <list> {scope=items} $ +1',
        '^ (move|send) {listName:name} <list> (to [the] trash) {scope=list}',
        `((clear [out]|empty|wipe|reset|clean [out|up]|blank out) {scope=all} +0.1|(<delete>|<unwanted>) {scope=list})
          {listName:name} <list> [(of|for|<named>) {listName:phrase}|...] +1`,
        '^ (cross|check|tick) ({items:name} off $|off {items:name}) {scope=check}',
        '^ (i [already] (bought|got)) {items:name} ((cross|check|tick) (it|them|that) off) {scope=check} $',
        '^ mark {items:name} ([as] (done|complete|completed|bought)) {scope=check} $',
        '^ <removeItem> ([this|that|the|an] (item|entry)) -0.5',
      ],
    },
    {
      intent: 'list.add',
      precondition: requirePreviousIntent('list.'),
      buildSlots: buildListSlots,
      patterns: [
        `^ ([and] [also] add !(a|an|{number})|(and|also|plus) [also|some] !!([{word}] <grocery>)) {items:name}
          [too|as well] $ +0.5`,
      ],
    },
  ],
};
