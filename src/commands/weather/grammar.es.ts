import type { Grammar } from '../../nlu/grammar/types';
import type { WeatherQuerySlots } from './slots';

export const grammar: Grammar = {
  classes: {
    weather: `(clima|~pronóstico|previsión|meteorología|~meteorológico|~meteorológica|climáticas
      |(estado|predicción|informe|parte|reporte|actualización|hombre|mapa|condiciones|detalles) del tiempo) +2`,
    weatherMeasure: `~temperatura|humedad|velocidad del viento|índice (uv|ultravioleta|de calor)|calidad del aire
      |polen|sensación térmica|presión (atmosférica|barométrica)|visibilidad|~precipitación
      |(la|las) (~máxima|~mínima|alta|baja) !!(y|{dateTime})|cuántos grados (hace|hará|hay|estamos)`,
    precipitationVerb: `llover|llueve|lloverá|llueva|lloviendo|llovió|nevar|nieva|nevará|nevando|nevó|granizar|graniza
      |granizará|granizando|helar|helará|lloviznar|lloviznando|refrescar|refrescará|escampar`,
    precipitation: `~lluvia|nieve|~nevada|~tormenta|granizo|llovizna|~chubasco|aguanieve|niebla|neblina|~helada|hielo
      |~trueno|~viento|~tornado|~huracán|~inundación|sol|~nube|calor|frío|fresco|bochorno|ventisca`,
    weatherState: `soleado|nublado|nuboso|lluvioso|ventoso|despejado|húmedo|caluroso|cálido|caliente|templado|helado
      |fría|seco|(buen|mal|mejor|peor) (tiempo|día)|día de playa|bueno|lindo|agradable|feo|bajo cero|bonito|~helada
      |nevado|tormentoso`,
    weatherGear: `paraguas|sombrilla|impermeable|chubasquero|chaqueta|abrigo|chamarra|campera|suéter|jersey
      |(protector|crema|bloqueador) solar|(gafas|lentes) de sol|botas|guantes|bufanda|gorro|pantalones cortos
      |sandalias|manga (larga|corta)`,
    weatherWord: `{dateTime}|fuera|afuera|exterior|aquí|ahí|en la calle|actual|actualmente|local|~previsto|~prevista
      |se espera|luego|más tarde|pronto|todo el día|promedio|media|alta|baja|máxima|mínima|(mi|esta|la) (zona|área)
      |mucho|mucha|muy|más|todavía|[grados] (celsius|centígrados|fahrenheit)|{degrees:integer} grados
      |(comenzará|empezará|dejará|parará)|hace|hará|hacer|habrá|estará|será|!(cuánto tiempo) <ask>|<show>|cómo|sopla
      |brilla|velocidad|~fuerte|~día|cielo|~posible|porcentaje|próximo|cae|caer|~bajar|~subir|subirá|bajará
      |viene|actuales`,
  },
  rules: [
    {
      intent: 'weather.query',
      modifiers: '<weatherWord>',
      buildSlots: ({ dateTime }: WeatherQuerySlots) => ({ dateTime }),
      patterns: [
        '* <weather> *',
        `... (qué tiempo (hace|hará|hizo|va a hacer|habrá|tendremos|tenemos|hay)
          |(cómo|qué tal) [se (supone|espera) que] [está|estará|es|será|va|va a (estar|ser)|viene|se (ve|presenta)
          |pinta] el tiempo) ... +1`,
        `[<ask>] (hace|hará|hizo|hay|habrá|está|estará|será|es un día|va a (hacer|haber|estar|ser)|tendremos|se espera
          |se esperan|esperar|se (prevé|prevén)|anuncian|viene|saldrá) (<precipitation>
          |<weatherState>) [(en|para|o|y|cerca|por|durante) *]`,
        `^ ((qué [tal]|cómo) día (hace|hará|va a hacer)|cómo (está|estará|va a estar) ([la cosa] (afuera|fuera)
          |el (día|cielo))|cómo amanecerá|qué tal el día) [en ...] +1`,
        '^ (cómo (va a estar|estará)) _ {dateTime} [en {place}] $',
        '[<ask>|<show>|cómo|a cuántos] <weatherMeasure> [(en|para) ...|de {place}] +0.3',
        `^ [<whatIs>|<show>|cómo|información] ([el] tiempo !(que queda|queda|restante|libre)) [(en|para|durante) ...
          |de {place}] $ +0.5`,
        '^ [<ask>|<show>] condiciones ({dateTime}|actuales|afuera|(de|en) (la|las) ~carretera|en {place}) ...',
        '[<ask>] ... (<precipitation>|<weatherState>) ... ({dateTime}|fuera|afuera) ... -1',
        '^ (<ask>|[en] qué día) (día más (<weatherState>|frío)) {dateTime}',
        '[!dónde <ask>|a qué hora] ... <precipitationVerb> ... +1',
        `^ (a qué hora|cuándo) (amanece|anochece|atardece|oscurece|(sale|se pone) el sol|amanecer|atardecer
          |puesta de sol) [en ...] $`,
        `^ (cuándo|a qué hora|cuánto [tiempo]|qué tan|hasta cuándo) ... (la [próxima] (lluvia|tormenta|nieve|nevada
          |niebla)|el viento) $ -0.5`,
        `^ ((qué tan|qué tanto|qué tanta|cuánto|cuánta|cómo de) [fuerte (es|está|será) (el|la)] (<precipitation>
          |<weatherState>) !(es (el|la|un|una) !(día|noche|tarde))) ...`,
        `(<precipitation>|<weatherState>|<weatherMeasure>) & ({dateTime}|afuera|sopla|brilla|próximo|porcentaje
          |estamos|cómo está) -1`,
        '... (el tiempo) ... {dateTime} -1.5',
        '^ {dateTime} ... <weatherGear> -1',
        '^ (puedo|podré|voy a poder) ... <weatherGear> ... {dateTime}',
        '^ (me (mojaré|voy a mojar)) *',
        `^ (necesito|necesitaré|debo|debería|tengo que|[me] (hace|hará) falta|llevo|me llevo|me pongo|cojo
          |voy a necesitar|es necesario) ... <weatherGear> ...`,
        '^ (qué [tipo de] [ropa] (me pongo|(debo|debería) (ponerme|usar|llevar|vestir))) $',
        '(necesitan|llevar|usar|traer|ponerme|coger) <weatherGear> -1',
        `... (~probabilidad|~posibilidad|riesgo|~alerta|~aviso|~advertencia|pulgadas
          |centímetros) ((de|por) <precipitation>) ... +1.5`,
        '^ <precipitation> (en {place})',
        `^ [<whatIs>|<show>] (el tiempo de (mi (ciudad|ubicación|zona|pueblo)
          |!(vida|espera|cocción|vuelo|juego) {town:word})) $`,
        '^ ((superará|llegará a|bajará de|pasará de|alcanzará|hará) [los] {degrees:integer} grados) ...',
        '^ (tendré|pasaré|vienen|se acerca|se acercan) <precipitation> ...',
        '^ ((están|estarán) <weatherState> las (carreteras|calles)) ...',
        '^ (grados en {place}) $',
        '^ ((es|será|hace|hará) [{dateTime}] [un] buen día para) ...',
      ],
    },
  ],
};
