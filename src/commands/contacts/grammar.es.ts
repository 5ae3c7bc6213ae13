import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    callVerb: `~llamar|~marcar|~telefonear|~contactar [con]|(~videollamar|~videochatear|~chatear por video) [con]
      {isVideo=true}|~timbrar`,
    callNoun: `[nueva] (llamada [telefónica|de voz]|chat de voz|conferencia|toque|telefonazo
      |(videollamada|video llamada|videoconferencia|video conferencia|videochat|video chat
      |(llamada|chat) (de|por|con) video|facetime) {isVideo=true}) [grupal|(de|en) grupo]`,
    numberType: `(al|a su|en su|en el|a la|a) [teléfono|número] [de|del|de la] ((móvil|celular) {numberType=mobile}
      |(fijo|casa) {numberType=home}|(trabajo|oficina) {numberType=work})`,
  },
  rules: [
    {
      intent: 'contact.call',
      examples: ['Llama a mamá', 'Llama a Laura al móvil'],
      modifiers: `<numberType>|<viaApp>|{phoneNumber}|(por|con|en) video {isVideo=true}
        |(en|con|por) [el] (altavoz|manos libres)|[el|al] número [de teléfono]|[de|en] (mi|mis) ~contacto
        |por teléfono|~usar <messagingApp> para|<again>`,
      patterns: [
        '^ ([sí] [me|le] !llámame <callVerb> [ya|ahora|de vuelta|<again>] (a|al|con)) {recipient:name} +2.5',
        '^ ([me|le] !(llámame|marca) <callVerb> !(de|del|la|el|en|y)) {recipient:name} {requiresPerson=true} +0.3',
        '^ <callNoun> (a|al|con|para) {recipient:name} {requiresPerson=true}',
        '^ videollamada {recipient:name} {isVideo=true}',
        '^ ((~poner|~conseguir|~localizar) a) {recipient:name} ((al|por) teléfono) $',
        '^ (hablar [por teléfono] con) {recipient:name} {requiresPerson=true}',
        `^ ([me] (~conectar {requiresPerson=true}|~comunicar|~ponerme [en contacto]|~poner en contacto
          |~establecer contacto|~pasarme) con) {recipient:name} +1`,
        `(<create>|<want>|~realizar|~abrir|~conectar|~dar|~enviar|~lanzar|~efectuar|~pegar
          |~unir) <callNoun> [(a|al|con|para) {recipient:name}] +2.5`,
        '^ (~devolver la llamada (a|al|de)) {recipient:name}',
        `^ (~rellamar|~remarcar|~volver a (~llamar|marcar)|~devolver la llamada|~llamar (<again>|al último número))
          {isRedial=true} $ +3`,
        '^ (~marcar [el|al] ({phoneNumber}|número|teléfono)) {recipient:name} +1',
      ],
    },
  ],
};
