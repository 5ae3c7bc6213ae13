import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    systemSwitch: `(wifi|wi fi) {systemPage=wifi} | bluetooth {systemPage=bluetooth}
      | modo (avión|vuelo) {systemPage=airplaneMode} | (ubicación|localización|gps) {systemPage=location}`,
    systemPage: `<systemSwitch>|(pantalla|brillo) {systemPage=display}|(sonido|audio) {systemPage=sound}
      |batería {systemPage=battery}|almacenamiento {systemPage=storage}
      |(sistema|teléfono|móvil|celular|android) {systemPage=main}|texto a voz {systemPage=speechOutput}`,
    settings: 'ajustes|~configuración|preferencias|opciones',
    appSetting: `([modo [de]] ahorro [de (batería|energía)]|modo de bajo consumo) {setting=batterySaver}
      | (lectura en voz alta|respuestas (habladas|(por|de) voz|en voz alta)) {setting=readAloud}
      | ~anuncio de mensajes {setting=announceMessages}`,
    theme: '(oscuro|noche|nocturno) {theme=dark} | claro {theme=light} | (del sistema|automático) {theme=system}',
    homeMode: `(orbe|esfera) {homeMode=orb} | órbita {homeMode=orbit} | conversación {homeMode=conversation}
      | (onda|ola) {homeMode=wave} | (mínimo|minimalista) {homeMode=minimal}`,
    language: '(español|castellano) {language=es} | (inglés|english) {language=en}',
    switchTo: '(~cambiar|~pasar) [a|al]',
  },
  rules: [
    {
      intent: 'settings.open',
      examples: ['Abre los ajustes', 'Abre los ajustes de wifi'],
      patterns: [
        '^ [<open>|<goTo>|<show>|~cambiar] ([los|la] <settings> [(de|del|de la) (<systemPage>|nimbo)]) $ +3',
        '^ (~cambiar|~elegir|<open>) (~fondo [de pantalla]) {route=Backgrounds} $ +3',
        '^ (<open>|<enable> {isOn=true}|<disable> {isOn=false}) <systemSwitch> $ +3',
        '^ (<open>|<show>|~comprar|~hacerme|suscribirme a) (premium|suscripción) {route=Premium} $ +3',
        '^ (~cambiar|~poner|~ajustar|~subir|~bajar|~aumentar|~reducir) brillo {systemPage=display} ... +2',
      ],
    },
    {
      intent: 'settings.set',
      examples: ['Activa el ahorro de batería', 'Cambia al modo oscuro'],
      patterns: [
        '^ (<enable> {isOn=true}|<disable> {isOn=false}) <appSetting> $ +3',
        '^ [<switchTo>|<enable>] ((modo|tema) [a] <theme>) $ +3',
        '^ [<switchTo>|<enable>] (modo [de inicio] [a] <homeMode>) $ +3',
        '^ (<disable> [el] (modo|tema) oscuro) {theme=light} $ +3',
        `^ (~ahorrar (batería|energía) {setting=batterySaver}|~anunciar [los|mis] mensajes {setting=announceMessages})
          {isOn=true} $ +3`,
        `^ (deja de (anunciar [los|mis] mensajes {setting=announceMessages}|leer en voz alta {setting=readAloud}))
          {isOn=false} $ +3`,
        '^ ((~cambiar|~pasar|~poner) [[el|de] idioma] (a|al|en)|~hablar [en]) _ <language> $ +3',
      ],
    },
  ],
};
