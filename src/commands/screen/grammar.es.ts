import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    screen: `[lo que (hay|pone|dice|aparece|sale) en|el texto de] [la|mi|esta] (pantalla|página) [actual]
      | este artículo`,
    summarize: '[me] (~resumir|~sintetizar|[~hacer|~dar|~escribir|<want>] [un|el] [breve] resumen (de|del))',
  },
  rules: [
    {
      intent: 'screen.read',
      examples: ['Lee la pantalla'],
      modifiers: '<aloud>',
      patterns: [
        '^ ([me] ~leer) _ <screen> $ +3',
        '^ (~leer esto) $',
        '^ (qué (hay|pone|dice|aparece|sale) [en] <screen>) $ +3',
      ],
    },
    {
      intent: 'screen.summarize',
      examples: ['Resume la pantalla'],
      patterns: ['^ <summarize> _ (<screen>|esto|eso) $ +3', '^ (de qué (trata|va) <screen> | ~resumir) $ +3'],
    },
    {
      intent: 'screen.back',
      examples: ['Vuelve atrás'],
      patterns: [
        `^ ([~ir|~volver|~regresar] [hacia|para] atrás|~volver|~regresar|~retroceder
          |[(~ir|~volver|~regresar) a la] (pantalla|página) anterior) $ +1`,
      ],
    },
    {
      intent: 'screen.recents',
      examples: ['Muestra las apps recientes'],
      patterns: [
        `^ [<show>|<open>] ([las|mis] ([apps|aplicaciones] recientes|(apps|aplicaciones) abiertas|multitarea)
          |~cambiar de (app|aplicación)) $ +3`,
      ],
    },
    {
      intent: 'screen.capture',
      examples: ['Haz una captura de pantalla'],
      patterns: [
        '^ ([(~hacer|~tomar|~sacar|~guardar) [un|una]] (captura|pantallazo|screenshot) [de (<screen>|esto)]) $ +3',
        '^ ((~capturar|(~hacer|~tomar|~sacar) una foto (de|a)) <screen>) $ +3',
      ],
    },
    {
      intent: 'screen.lock',
      examples: ['Bloquea la pantalla'],
      patterns: ['^ (~bloquear [[la|el|mi] (pantalla|móvil|teléfono|celular|dispositivo)]|~apagar [la] pantalla) $ +2'],
    },
  ],
};
