import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    note: `(nota|notita|note|memo|memorándum|apunte|anotación|post it|postit|pósit
      |(notas|notes|memos|anotaciones|post its|pósits) {all=true}) +2`,
    noteWord: `nueva|nuevo|rápida|~personal|~privada|~compartida|~compartido|~adhesiva|[tipo] post it
      |(en|de|del|usando) [mi|el|la] (móvil|teléfono|celular|iphone|ipad|tablet|ordenador|portátil|[google] keep
      |onenote|evernote|outlook|notes)|de voz|(en|con) (mi|el|la) (mac|pc|samsung|android|computadora|laptop)`,
  },
  rules: [
    {
      intent: 'note.create',
      examples: ['Anota que el código del portal es 4417'],
      modifiers: '<noteWord>',
      patterns: [
        `(<create>|~escribir|~tomar|~dejar|~redactar|~guardar|~grabar|~apuntar|~anotar|~dictar
          |<want> (un|una)) (!(notas|memos) <note>) [<named> {title:name}] [(diciendo|que (diga|ponga|dice)|[de] que
          |:|con el texto) {text:text} +5]`,
        `... (<create>|make|create|write|~mandar|~compartir|~escribir|~tomar|~dejar|~redactar|~guardar|~grabar
          |~apuntar|~anotar|~dictar|<want> (un|una)) (!(notas|memos) <note>) ($ +0.5|{text:phrase}) +2.5`,
        `^ (~añadir|~agregar|~poner|~guardar|~escribir|~apuntar|~anotar) {text:text} ((a|en|como) [mis|una
          |las] [nueva] ~nota) $ +3`,
        '^ (!(anotarse|apuntarse) (~anotar|~apuntar) !(a|al|hacia)) {text:text}',
        '^ ((~anotar|~apuntar) (que|esto|lo siguiente|:)) {text:text} +3',
        // Dictated text outscores any command within it. "Apunta que tengo cita…" is for the calendar.
        `^ ((~anotar|~apuntar) (que|lo siguiente|:) !([{dateTime}] [tengo|tenemos|hay] [un|una] (<event>|<occasion>)))
          {text:text} +12`,
        '^ ((~anotar|~apuntar) [esto] !!(((hay|tengo|tenemos) que|debo|debemos) !comprar)) {text:text} +12',
        '^ (nota (nueva|para|: +10)) {text:phrase} +1.5',
        '^ (una [nueva] <note>) {text:phrase}',
        '^ (<open>|~usar) ... (y|para) (<create>|~escribir) <note> {text:phrase} +3',
        '^ (~abrir una [nueva] <note> y (~escribir|~poner|~anotar)) {text:text} +3',
        '^ <create> (<note> <named>) {title:name} +3',
        '^ (~abrir|take a) ([una] nueva <note>|[una] <note> nueva|note) {text:phrase} +3',
        '^ ((~anotar|~apuntar) (algo|una cosa)) $ +1',
        '^ (crear|tomar|escribir) notas $ +2',
      ],
    },
    {
      intent: 'note.query',
      examples: ['Lee mi última nota'],
      modifiers: `<noteWord>|<all>|<position>|<existing>|<aloud>|{dateTime}|que (escribí|tomé|guardé)|~creada
        |en [la] pantalla`,
      patterns: [
        `(<show>|<whatIs> (mi|mis|las|la <position>|la !!(nota <position>))|qué (pone|dice|hay|dicen)
          |lo que (pone|dice)|tengo|hay|show|read|get|display|find|open|~cargar|dónde (está|están)
          |qué (escribí|puse) en +3|(<want>|~poner|~sacar) [en pantalla] (la|las|mi|mis)|~reproducir|~acceder|~ir a
          |~visionar) ... <note> [(<about>|<named>|de|del|para|con|que (diga|dice|ponga|pone))
          {query:phrase}|...] +2`,
        '^ ([me] ~abrir) (!notas <note>) [(<about>|<named>|de|del|para) {query:name}|...] +1',
        '^ ~abrir <note> (<about>|<named>) {query:name} +1',
        '^ [mis|la] <note> [(<about>|<named>) {query:name}] $ -1',
        '^ (qué (apunté|anoté)) [<about>|de] {query:name}',
        '^ [mis|las] (notas) {all=true} _ (para|de|del) {query:name} -0.5',
        '^ ((qué|cuántas) <note> (tengo|he|escribí|hice|creé|guardé|hay !(en (un|una|la)))) ...',
        '^ (~abrir (todas (las|mis)|mis !(notas !{word})) notas) {all=true} [(de|del|para|<about>) {query:name}] +4',
        '^ (~abrir las notas) {all=true} _ (<noteWord>|compartidas|{dateTime}) $ +4',
      ],
    },
    {
      intent: 'note.append',
      examples: ['Añade crema solar a la nota de vacaciones'],
      patterns: [
        '^ (~añadir|~agregar) {text:text} ((a|en) (mi|la) nota (<about>|<named>|de|del)) {query:name} $ +6',
        '^ (~añadir|~agregar) {text:text} ((a|en) (mi|la) <position> nota) $ +6',
      ],
    },
    {
      intent: 'note.delete',
      examples: ['Borra mi última nota'],
      modifiers: '<noteWord>|<all>|<position>|<existing>|{dateTime}',
      patterns: ['^ <delete> <note> [(<about>|<named>|de|del) {query:name}] $ +1'],
    },
  ],
};
