import type { Grammar } from '../../nlu/grammar/types';
import { requirePreviousIntent } from '../requirePreviousIntent';
import { buildListSlots } from './buildListSlots';
import { GROCERIES } from './groceries';

export const grammar: Grammar = {
  classes: {
    list: '(~lista|listado -1) +2',
    bareList: `(compra|compras|comestibles|súper|supermercado) {listKind=shopping}
      |(tareas|pendientes|quehaceres) {listKind=todo}|cosas (por|que) hacer {listKind=todo}`,
    addItem: `~añadir|~agregar|~poner|~incluir|~meter|~apuntar|~anotar|~insertar|~guardar|~escribir|~sumar|~colocar
      |~incorporar|~echar|~introducir|~ingresar|~registrar`,
    removeItem: '(<delete>|~sacar|~excluir|~extraer|~restar|~omitir) {scope=items}',
    checkItem: '(~tachar|~marcar) {scope=check}',
    grocery: GROCERIES.es,
    listOwner: 'mi|mis|la|las|el|nuestra|esta|esa|tu|una|alguna',
  },
  rules: [
    {
      intent: 'list.add',
      examples: ['Añade leche, huevos y pan a la lista de la compra'],
      buildSlots: buildListSlots,
      patterns: [
        '<addItem> {items:phrase} ((a|en|al) [<listOwner>] <list>) {listName:name} +2',
        `^ <addItem> {items:phrase} ((a|en) <listOwner> <list>) {listName:name} (y (también !<addItem>|!!<grocery>))
          {addedItems:name} +2`,
        '^ (<addItem> (a|en)) <list> {listName:name} (:|,) {items:phrase} +3',
        '^ (<addItem> (a|en)) <list> _ ([de] [la] <bareList>) {items:phrase} +3',
        '<addItem> {items:phrase} ((a|en) (<listOwner>|!!(tareas|pendientes|compras))) {listName:name} ?<bareList> +1',
        '^ (en|a|~abrir|~actualizar) <list> {listName:name} (<addItem>|con) {items:phrase} +2',
        '^ (~actualizar|~editar) <list> {listName:name}',
        '^ {items:name} ((tiene que|debe) (ir|estar) en <listOwner> <list>) {listName:name} +1',
        `^ (<want> !(mi|la|una|ver|saber|todo|lo)|que no (falte|falten)) {items:name} (en <listOwner> <list>)
          {listName:name} +2`,
        `^ (no (queda|quedan|hay|tengo|tenemos)|falta|faltan) {items:name} (<addItem> (a|en) <listOwner> <list>)
          {listName:name} +3`,
        '^ ((hay que|necesito|necesitamos) comprar !(un|una|acciones)) {items:name} {listKind=shopping}',
        `^ ((se [nos|me] ((ha|han) (acabado|terminado)|acabó|acabaron|terminó)|(nos (hemos quedado|quedamos)|me quedé) sin
          |[ya] no [nos] (queda|quedan)|[nos|me] (falta|faltan)
          |(necesito|necesitamos) [más]) !!([el|la|los|las] <grocery>)) {items:name}
          {listKind=shopping}`,
        '^ <addItem> ([nuevo] (elemento|artículo|ítem)|[nueva] tarea {listKind=todo}) $',
        '^ (~añadir|~agregar|comprar) {items:strict} ?(<grocery> [[y] <grocery>]) {listKind=shopping} $',
        `^ ((~anotar|~apuntar) (:|que [falta|faltan|(hay|tengo) que comprar|(necesito|necesitamos) [comprar]]))
          {items:phrase} (en <listOwner> <list>) {listName:name} +12`,
        '^ (no olvides <addItem>) {items:phrase} ((a|en) <listOwner> <list>) {listName:name} +5',
        '^ {items:name} (a la <list>) {listName:name} -1.2',
        '^ (<want>|quiero que) {items:name} ((esté|estén) en <listOwner> <list>) {listName:name}',
        '^ <addItem> {items:name} (para comprar) {listKind=shopping} $ +1',
      ],
    },
    {
      intent: 'list.query',
      examples: ['¿Qué hay en la lista de la compra?'],
      modifiers: `<aloud>|<existing>|{dateTime}|todas|todo|~elemento|~artículo|algo|~nombre|contenido|más|siguiente
        |primero|~disponible`,
      buildSlots: buildListSlots,
      patterns: [
        '^ (<ask>|<show>|lo que|~abrir|<want>) * ((mi|mis|nuestra|tu) <list>) {listName:name}',
        '* ((mi|mis|nuestra) <list>) {listName:name} -2',
        '^ (mi <list>) {listName:name}',
        '^ [<show>] [la] <list> {listName:name} ?<bareList>',
        '^ (tengo (una|alguna) <list>) {listName:name}',
        '^ ((hice|creé|he (hecho|creado)) (una|alguna) <list>) {listName:name} +1',
        `^ ([me] <ask>|<show>|lo que) * ((en|de|contiene|tiene|incluye|dice) (la|las|esta|esa|alguna) <list>)
          {listName:name} -1`,
        '[<ask>|<show>] ((la|esta|esa) <list>) $ -1.5',
        '(<show>|~abrir|<whatIs>|~sacar) ([la|esta|esa] <list>) $',
        '(<show>|<whatIs>|~sacar) _ ([la] <list> [de|del|de la] !ingredientes {listName:word}) $ -2',
        '(<ask>|<show>|~sacar) ... listas * +3',
        '^ (<ask>|<show>) * (mis (tareas|pendientes|quehaceres)) {listKind=todo} $',
        '^ (<whatIs>|<show>|qué|tengo) ((~tarea|quehaceres|pendientes|recados) {listKind=todo}) $',
        `^ (qué [más] (tengo que|necesito|hay que|debo|me falta|falta|[me] (queda|falta) por) (hacer {listKind=todo}
          |comprar {listKind=shopping})) [en (el (súper|supermercado)|la tienda)] $ +1`,
        '^ (está|están|tengo|hay|puse) {items:phrase} (en <listOwner> <list>) {listName:name} +2',
        '^ ((¿ [ya]|ya) (añadí|incluí|escribí)) {items:phrase} ((a|en) <listOwner> <list>) {listName:name} +3',
        '(~leer|~abrir|~revisar|~comprobar|~repasar) _ ([la] <list>) {listName:name} -1',
        '^ [mi|mis|la|las] <list> $',
        '^ (recuérdame (qué|lo que) (hay|tengo) en <listOwner> <list>) {listName:name} +6',
        '^ ((hay|existe) (alguna|una) <list>) $',
        '^ [<show>|<whatIs>] [la] <list> {listName:name} ?(cosas (por|que|para) (hacer|comprar))',
        '^ (<ask>|<show>) (trabajos|cosas|tareas) (que (hay|tengo) que hacer|por hacer|pendientes) {listKind=todo} $',
        '^ (está (vacía|llena|completa) <listOwner> <list>) {listName:name} +2',
      ],
    },
    {
      intent: 'list.create',
      examples: ['Crea una lista de viaje'],
      modifiers: 'nueva | vacía | en blanco | para mí !{word}',
      buildSlots: buildListSlots,
      patterns: [
        `(<create> [a crear]|~escribir|~elaborar|~redactar|(<want>|~abrir|<show>) una (nueva
          |!!(lista (nueva|en blanco|vacía)))) <list> [_ <named>] {listName:name} +1.5`,
        '^ (lista nueva) {listName:name} +2',
        '... (~crear [una] [nueva] <list>) {listName:phrase}',
        '^ (<create> una [nueva] <list>) {listName:name} con {items:phrase} +3',
        '^ <list> {listName:name} nueva $ +1',
        '^ (<want> una <list> para) {listName:name}',
      ],
    },
    {
      intent: 'list.remove',
      examples: ['Quita la leche de la lista de la compra'],
      modifiers: '<existing>|<position>|entera|completa|toda|por completo',
      buildSlots: buildListSlots,
      patterns: [
        '(<removeItem>|<checkItem>) {items:phrase} ((de|en) [<listOwner>] <list>) {listName:name} +2',
        '<removeItem> {items:phrase} (de <listOwner>) {listName:name} ?<bareList> $',
        '<unwanted> {items:name} (<removeItem> de [<listOwner>] <list>) {listName:name} +2',
        '^ <unwanted> {items:name} (en <listOwner> <list>) {listName:name} {scope=items} +1',
        '(~deshacer de) {scope=list} <list> {listName:name} +2.5',
        '[<show>] <list> {listName:name} ([y] <delete> [la]) {scope=list} $',
        `^ [esta|la|mi] <list> {listName:name} (debe (ser (eliminada|borrada)|eliminarse|borrarse)
          |<unneeded>) {scope=list} $`,
        `{items:phrase} ((eliminarse|borrarse|quitarse|fuera|[debe ser] (~eliminado|~eliminada|~borrado|~borrada)) de
          <listOwner> <list>) {scope=items} {listName:name}`,
        `(~mover|~enviar|~mandar|~tirar) {items:phrase} (a la (basura|papelera)) (de [<listOwner>] <list>)
          {scope=items} {listName:name}`,
        `((~vaciar|~limpiar|~despejar|~reiniciar) {scope=all} +0.1|(<delete>|<unwanted>) {scope=list}) <list>
          [_ <named>] {listName:name} +1`,
        '^ ([ya] (compré|he comprado|tengo)) {items:name} ~tachar {scope=check} $',
        '^ ~tachar {scope=check} {items:name} +1',
        '^ ~marcar {items:name} (como (~hecho|~hecha|~comprado|~comprada|completado|completada)) {scope=check} $ +1',
        '^ <removeItem> ([este|ese|el|un] (elemento|artículo)) -0.5',
        '^ (de|en|~abrir|~ir a) <list> {listName:name} ([y] <removeItem>) {items:phrase} ?{word} +2',
      ],
    },
    {
      intent: 'list.add',
      precondition: requirePreviousIntent('list.'),
      buildSlots: buildListSlots,
      patterns: [
        `^ ([y] [también] (~añadir|~agregar) [también] !(un|una|{number})|(y|también) [también] !!<grocery>)
          {items:name} +0.5`,
      ],
    },
  ],
};
