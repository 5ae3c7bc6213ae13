import type { Grammar } from '../../nlu/grammar/types';
import { requirePreviousIntent } from '../requirePreviousIntent';

export const grammar: Grammar = {
  classes: {
    volume: '([nivel (de|del)] volumen) +2',
    sound: `~sonido|audio|altavoz|altavoces|~parlante|~bocina|música|voz|canción|medios|multimedia|teléfono|móvil
      |celular|dispositivo|ruido|eso|tono de voz|tono`,
    raise: '(~subir|~aumentar|~incrementar|~elevar|~alzar|~amplificar|~levantar) {action=up}',
    lower: '(~bajar|~disminuir|~reducir|~decrementar|~atenuar|~rebajar) {action=down}',
    louder: '(más (alto|alta|fuerte)|arriba) {action=up}',
    quieter: '(más (bajo|baja|bajito|suave|flojo)|menos (alto|fuerte)|abajo) {action=down}',
    volumeLevel: `{level:integer} (%|por (ciento|cien)|{isUnitless=true})
      | (máximo|tope|todo volumen|nivel más alto) {level=100}
      | mínimo {level=5} | (mitad|medio) {level=50}`,
    volumeWord: `[en] [un] {level:integer} (%|por ciento)
      |[en] {level:integer} (~nivel|~punto|~raya) {isUnitless=true}
      |un (poco|poquito|pelín|rato|momento)|algo|mucho|(timbre|tono|llamada) {stream=ring}|alarma {stream=alarm}
      |[el|la|los|las|mi|mis|tu] <sound>|reproductor|tantito|todavía|aún`,
    track: '(~canción|~pista|~tema|rola|episodio|capítulo) +1',
    playback: `<track>|música|reproducción|audio|podcast|vídeo|reproductor|spotify|pandora|lista de reproducción +3
      |radio|audiolibro|disco|álbum`,
    trackWord: `(de|en) (esta|la|mi) (lista [de reproducción]|playlist)|actual|una|dos|<again>
      |en (spotify|pandora|youtube)`,
    skip: '~saltar|~saltear|~omitir|~pasar|~cambiar|~avanzar|~adelantar|~brincar',
    flashlight: '(linterna|flash|luz del (móvil|celular|teléfono) -1) +2',
  },
  rules: [
    {
      intent: 'volume.set',
      examples: ['Sube el volumen', 'Pon el volumen al 40 por ciento'],
      modifiers: '<volumeWord>',
      patterns: [
        '... {action=set} <volume> ... ((a|al|en|hasta) [el|la|un] [nivel] <volumeLevel>) ... +2',
        '[~poner|~ajustar] {action=set} (<volume> <volumeLevel>|<volumeLevel> <volume>) $ +1',
        '(~cambiar|~poner|~ajustar|~configurar|~regular|~modificar) <volume> {action=set}',
        '^ (~subir {level=100}|~bajar {level=0}) [<volume>] (del todo|por completo) [<volume>] {action=set} $ +1',
        '^ (~ajustar|~regular) sonido {action=set} $',
        '^ <sound> ((a|al) <volumeLevel>) {action=set} $',
        '^ {action=set} (~poner|<raise>|<lower>) [<sound>] _ ((a|al) <volumeLevel>) $',
        '^ (<raise>|<lower>) <sound> ...',
        '^ (<raise>|<lower>) [más] $ +0.5',
        '... (<raise>|<lower>|más {action=up}|menos {action=down}) ... <volume> ...',
        '^ [~hacer] (más {action=up}|menos {action=down}) _ (sonido|ruido) $',
        '^ (no [hables] tan (alto|fuerte)|(menos|demasiado|mucho) ruido) {action=down} $',
        '<volume> ((demasiado|muy) ((alto|fuerte) {action=down}|bajo {action=up})) ... +1',
        '<sound> (está [muy|demasiado] ((alto|alta|fuerte) {action=down}|(bajo|baja) {action=up})) ...',
        `^ [está|estás|suena|hablas] ((demasiado|muy) ((alto|alta|fuerte) {action=down}
          |(bajo|baja|bajito) {action=up})) $`,
        '(~hablar|~repetir|dilo) ... (<louder>|<quieter>|alto {action=up}|(bajo|bajito) {action=down}) $',
        '* ((~hablar|~repetir) [eso] (<louder>|<quieter>)) $',
        '^ [~poner|~hacer|[lo] (quiero|necesito)|oírlo|escucharlo|~reproducir] [lo] (<louder>|<quieter>) [posible] $',
        `... <volume> ... (<raise>|<lower>|<louder>|<quieter>|alto {action=up}|bajo {action=down}
          |(mudo|apagado|en silencio) {action=mute}|máximo {action=set} {level=100}) ...`,
        `[<enable>|~guardar|~quedar|~mantener|estate|estar|~hacer|~cambiar a] (modo (no molestar|silencio|silencioso
          |mudo)|[en] silencio|en mute|silencioso|callado|callada|mudo) {action=mute} [activado
          |total] [(por|durante|hasta|en|{duration}) *]`,
        `^ (~silenciar !([{word} [{word}]] a las)|silencio !(en (la|el) !(móvil|teléfono|celular))|silenciado
          |~mutear|mute|~enmudecer|!(~calle {word}) ~callar|chitón|shh
          |(~dejar|para) de (hablar|hacer (ruido|~sonido))|no (hables|hablar|digas nada|quiero que hables
          |hagas [ningún] (ruido|~sonido)|molestar)) {action=mute} [todo|modo] [(por|durante|hasta|mientras|cuando
          |en|para) *] +0.5`,
        `(~silenciar|~mutear|<disable>|~cortar|~eliminar|sin|no más) {action=mute} (<volume>|~sonido|audio|altavoz
          |altavoces|ruido|voz) +1`,
        `(~desilenciar|~desmutear|(<disable>|~anular|~cancelar) [el] [modo] (silencio|mute)
          |(~activar|~reactivar|~restaurar|~devolver|~encender|~prender|~volver a poner) [el|los] (sonido|audio
          |volumen|altavoces)) {action=unmute} ... +2.5`,
        `^ ((para|párate|~detener|espera|apágate|no (hablas|respondas|respondes|suenes)
          |sin (sonido|sonidos|notificaciones)) [por|durante|en] (un (rato|momento)|{duration})) {action=mute} $`,
        `^ ((no|casi no|apenas) [te|se|lo] (oigo|oye|escucho|escucha|puedo (oír|oírte|escuchar|escucharte))) [nada
          |bien] {action=up} ...`,
        '[<whatIs>|<show>|a (qué|cuánto) [está]] <volume> [está] $ -1',
        `^ [~hablar] ([en voz] (alta|fuerte) {action=up}|(en voz baja|suavemente|suave|flojito) {action=down}
          |tan alto {action=up} como puedas) $`,
        '^ (es (demasiado|muy) ((alto|fuerte|ruidoso) {action=down}|(bajo|flojo) {action=up})) $',
        `^ [~hacer que|que] (<volume>|<sound>) ((sea|esté|suene) (mayor {action=up}|menor {action=down}|<louder>
          |<quieter>|{action=set} <volumeLevel>)) $`,
        `^ (<sound> (apagado|fuera|desactivado)|shhh|cierra (la boca|el pico)|que no suene nada
          |no quiero (oír|escuchar) nada) {action=mute} $`,
        `^ (~dejar de estar (en silencio|callado|callada)|ya puedes hablar|<sound> (activado|encendido))
          {action=unmute} $ +1`,
        `^ ((estate|quédate|mantente|permanece|ponte) [muy] (callado|callada|en silencio|silencioso|mudo))
          {action=mute} *`,
      ],
    },
    {
      intent: 'media.control',
      examples: ['Siguiente canción', 'Pausa la música'],
      modifiers: '<trackWord>',
      patterns: [
        `[(~poner|~reproducir|~ir|<skip>|~escuchar|oír|~tocar|~dar|~empezar|~iniciar|~seguir|~continuar|~mover) ...]
          ((siguiente|próxima|próximo|otra|otro) <track>|<track> (siguiente|que sigue)) {action=next} +1`,
        '^ [~poner|~reproducir|(~ir|<skip>) (a|al)] [la|el] (siguiente|próxima) [artista|álbum] {action=next} $',
        '^ (<skip>|para|~detener|~quitar) ... y ... (siguiente|próxima) {action=next} [<track>] +4',
        '^ <skip> {action=next} ... <track> ... +1',
        '^ (esta <track>) ... siguiente {action=next} $',
        '^ (~saltar|~saltear|~omitir|~pasar !!esta) [esta|esto] {action=next} $',
        `^ (no (me gusta|quiero [escuchar|oír]) (esta|este) [<track>]
          |~poner (otra !vez [cosa]|algo (diferente|distinto)))
          {action=next} $`,
        `^ (~poner|~reproducir|~repetir|~volver|~regresar|~ir|~retroceder|~escuchar|oír|~tocar|~empezar|~comenzar
          |<skip>) ... ((última|último|anterior) <track>|<track> (anterior|previa|pasada|de antes)
          |(la|el|al) (anterior|de antes|última !{word})) {action=previous} +1`,
        '^ (~poner|~reproducir|~repetir|~escuchar) (<track> que) ... (antes|acaba de) ... {action=previous}',
        '^ ([<track>] anterior|<track> previa|atrás una <track>|(anterior|última) <track>) {action=previous} $',
        `^ (~retroceder|~repetir|~reiniciar|~rebobinar|~volver [atrás|a (poner|reproducir)]
          |~regresar) <track> {action=previous} +1.5`,
        '^ (~pausar|~suspender|~poner [en] pausa) {action=pause} <playback> +1',
        '^ (~pausar|~poner [en] pausa) [esto|eso] {action=pause} $',
        '^ ~poner <playback> (en pausa) {action=pause}',
        '^ (~reanudar|~reproducir|~continuar|~seguir|~poner|~retomar) <playback> {action=play} $ +0.5',
        '^ (~reanudar|~reproducir|[dale [al]] play|sigue reproduciendo) {action=play} $',
        '^ (!~silenciar <stop>|para|~quitar) <playback> {action=stop} +0.5',
        `^ (~poner|~reproducir|~escuchar|oír|~tocar) (<again> (esa|esta|la) <track>
          |<track> <again>) {action=previous} $ +1`,
      ],
    },
    {
      intent: 'flashlight.set',
      examples: ['Enciende la linterna'],
      patterns: [
        `((<enable>|<want>|~abrir) {isOn=true}|(<disable>|~cerrar) {isOn=false}) <flashlight>
          [que *|(del|de mi) (móvil|celular|teléfono)|un (momento|segundo|rato)|<again>|ya] $`,
        '<flashlight> [encendida {isOn=true}|apagada {isOn=false}] $ -1',
      ],
    },
    {
      intent: 'battery.query',
      examples: ['¿Cuánta batería me queda?'],
      modifiers: `[me|le] queda|restante|nivel|porcentaje|estado|carga|actual|tengo|tiene|hay
        |(al|del|el|mi|a mi) (móvil|teléfono|celular)`,
      patterns: [
        '^ [<ask>|<show>|cómo (está|va|voy|ando)] [el] _ ([de] [la|mi] (batería|pila)) $ +1',
        '^ ([se] está cargando|cuánta carga) $',
      ],
    },
    {
      intent: 'flashlight.set',
      precondition: requirePreviousIntent('flashlight.set'),
      patterns: ['^ [ya] (<enable> {isOn=true}|<disable> {isOn=false}) [<again>] $ +3'],
    },
  ],
};
