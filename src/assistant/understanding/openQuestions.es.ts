import { NO_INTENT, type Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    openTopic: `~noticia | titular | titulares | ~receta | letra | acciones | bolsa | ~caloría | definición
      | significado | significa | sinónimo | wikipedia | ~chiste | ~poema | redacción | ~historia | cuento
      | población | ~temporada | ~película | inventó | descubrió | ~idea | ~consejo | cocinar | hornear | planeta
      | marte | la luna | (del | en el) mundo | de la tierra | en el espacio | del sol | correo electrónico
      | tipo de clima | temperatura (corporal | interna | ambiente | de (ebullición | fusión | cocción))`,
    fixture: `~puerta | ~ventana | garaje | maletero | portón | ~persiana | ~cortina | coche | carro | motor
      | una cuenta | botella`,
  },
  rules: [
    {
      intent: NO_INTENT,
      patterns: [
        '* <openTopic> * +2.5',
        `^ ([a | de | con] (quién | quiénes) | por qué | ~definir | ~explicar | ~traducir | recomienda | recomiéndame
          | ~comparar) * +3.5`,
        '^ (cómo (se|puedo|hago|hacer|funciona|funcionan|abro|pongo)) * +2.5',
        '^ (cuándo (fue|se|salió|sale|nació|murió) | de dónde | qué (causa|pasó|pasa si|tipo de|clase de)) * +2',
        '^ (qué (es|son) [un|una]) * +1.5',
        '^ (~escribir|~redactar|~inventar) * (sobre|acerca de) * +2.5',
        '^ <open> ([el|la|las|mi] <fixture>) * +3',
        '^ (a qué temperatura !(estamos|está)) * +1',
        `* (~avisarme | ~notificarme | ~alertarme | ~notificación | ~alerta | ~aviso) * (~noticia | acciones
          | titulares | novedades | precio) * +8`,
        '* (<event>|<weather>|<precipitation>) * (~noticia|titulares|economía|acciones) * +5',
        '* (~noticia|titulares|novedades|~actualización|afecta) * (<event>|<precipitation>|clima) * +5',
        '* (clima (de|del|en) [la|el|un|una] (selva|tundra|taiga|desierto|sabana|bosque|bioma|región)) * +3',
        `* (eventos (actuales | históricos | mundiales | recientes) | (alta | baja) [jamás] registrada
          | (de | en el) horno | de cocción) * +3`,
        '^ (~reservar [un|una] (mesa|vuelo|hotel|habitación|billete|taxi|coche)) * +4',
        '^ ((~poner|<raise>|<lower>|~cambiar|~ajustar) [la|el] (temperatura|calefacción|termostato)) * +2',
        '^ (cómo (funciona|funcionan) | qué es (un|una)) * +4',
        '^ (cuánto tiempo (lleva|tarda|se tarda|toma|dura|duró|vive|estuvo|hace que) !(el|mi|la)) * +2',
        '^ (cuántos|cuántas) * (hubo|tuvo|ganó|murieron|duró) * +2',
        '* (diferencia entre) * +2',
        '(<delete>|<stop>) * (excepto|salvo|menos (el|la|los|las)|pero no) * +14',
      ],
    },
  ],
};
