import type { Lexicon } from '../grammar/types';
import { createSpanishLemmatizer } from './spanishInflection';

export const lexicon: Lexicon = {
  language: 'es',
  hesitations: 'eh ehh ehm em emm amm um umm mmm mmmm hmm ah ee eee eeee',
  functionWords: `el la los las lo un una unos unas mi mis tu tus su sus nuestro nuestra nuestros nuestras este esta
    estos estas ese esa esos esas algún alguna algunos algunas de del a al en con por para sobre desde y e o también
    muy más todo toda todos todas otra otro vez`,
  clauseWords: `yo me te se le les nos ella que si es son está están estoy hay he ha has han tengo tiene tienes
    tenemos ya sea ser va voy como cuando`,
  questionWords: 'quién quiénes cuál cuáles cuánto cuánta cuántos cuántas dónde adónde',
  questionOpeners: 'qué cómo cuándo es son hay fue era están',
  negations: 'no nunca jamás tampoco ni excepto salvo',
  topicWords: `alarma alarmas temporizador temporizadores cronómetro recordatorio recordatorios nota notas memo
    memorándum lista listas calendario volumen`,
  keywords: `alarma alarmas recordatorio recordatorios recuérdame temporizador cronómetro calendario mensaje mensajes
    volumen pronóstico temperatura linterna whatsapp establecer configurar cancelar eliminar desactiva muéstrame
    programar despiértame posponer enséñame próximo siguiente canción`,
  distinctWords: 'cáncer mensajero mensajería despiertan recuerdan',
  createLemmatizer: createSpanishLemmatizer,
  classes: {
    courtesy: `por (favor|fa)|porfa|porfavor|[muchas] gracias|ahora [mismo]|ahorita|ya mismo|enseguida|inmediatamente
      |de inmediato|si (puedes|es posible|eres tan amable|no te importa)|cuando puedas|no no
      |(no|sí|bueno|perdona|mira|vale|adelante) ,|oye|oiga|hey|oh|please|anda !a|, (verdad|cierto) !{word}
      |si (quieres|se puede)|amablemente|rápidamente|por favorcito|porfis`,
    requestFrame: `[me|te|nos|le] (puedes|puede|podrías|podría|podés|podemos|podríamos|puedo|quieres|sabes
      |sabrías) [decir|decirme|saber]|[yo] (quiero|quisiera|querría|quería|necesito|necesitamos|necesitaría|deseo
      |ocupo) [que [tú]|saber]|(me|nos) (gustaría|encantaría|apetece) [que|saber]|(voy|vamos) a [necesitar que]
      |(tienes|hay) que|debes|(sería|es) posible [que]|por qué no|te importaría
      |ayúdame a|(haz|hazme|haga) el favor de
      |(procede|vuelve) a|asegúrate de|intenta|intentar|trata de|dime|dígame|decime|me (dices|das)
      |(hazme|déjame) saber|déjame|a ver|me pregunto|(empieza|comienza) a|hola|ok|okay|vale|bueno|pues|venga|solo
      |nimbo|alexa|siri|google|olly|asistente|me puede decir|(una|otra) (pregunta|duda)
      |(serías|eres) (capaz|tan amable) de|te (pido|ruego) que|preciso|desearía|se (debe|deben)
      |(averigua|averíguame)|(que (sea|sean|dure)|digamos|pongamos) [de] !!{duration}`,
    requestRestart: `[me] (puedes|podrías) | por favor | así que [, por favor] | ; | . !(m|.)
      | , !!(<create>|<delete>|<stop>)`,
    asideStart: `porque | si no !te | si es que | ya que | puesto que | para que (yo|pueda) | hasta que (yo|te)
      | que no se oye | [sí] o no !{word} | , (que|ya no|no !(,|mejor|perdón|perdona|espera|digo|quiero decir)|estoy
      |tengo) | para (que no|no {word}) | que no [te] (oigo|escucho)`,
    correction: `[no [,]] ([perdón|perdona] [,] (quiero|quise|quería) decir|digo|me refiero a|mejor dicho|o sea
      |es decir|más bien) | no [,] (perdón|perdona|espera|mejor) | (bueno|o) [,] mejor | , (mejor|perdón)
      | [,] (perdón|perdona) , mejor | en realidad | me equivoqué | corrijo`,
    weakCorrection: 'no|perdón|perdona|espera|mejor|oh|esto',
    conjunction: '[,] ((y|e) [luego|después|también|además]|luego !de|después !de) | ;',

    create: `~poner [en marcha]|~crear|~hacer|~programar|~configurar|~establecer|~fijar|~añadir|~agregar|~colocar
      |~iniciar|~empezar|~comenzar|~preparar|~generar|~ajustar|~agendar|~organizar|~armar|~definir|~meter|~registrar
      |~setear|~realizar|~elaborar|nuevo|nueva|~montar|~construir|~confeccionar|~echar a andar`,
    want: '(quiero|quisiera|necesito|necesitamos|me gustaría|me hace falta -1|ocupo) !que -0.6',
    delete: `~cancelar|~eliminar|~borrar|~quitar|~anular|~remover|~suprimir|~descartar|~retirar|~limpiar|~deshacer
      |~olvidar !<create>|~desechar|~tirar|~destruir|~desprogramar|~matar|~abortar|~despejar|destruye|destruya
      |~hacer desaparecer`,
    unwanted: '[ya] no (necesito|necesitaré|voy a necesitar|quiero|necesitamos|me hace falta|hace falta) !que',
    stop: `para !(el|la) !(las|los)|~parar|~detener|~apagar|~desactivar|~finalizar|~terminar|~cerrar|~cortar
      |~silenciar|~desconectar|~deshabilitar|~acabar|stop|~poner fin|~paralizar`,
    enable: '~activar|~encender|~prender|~poner|~habilitar|~conectar|~usar',
    disable: '~desactivar|~apagar|~quitar|~deshabilitar|~desconectar|~salir (de|del)',
    show: `~mostrar|~enseñar|~ver|~leer|~decir|~dar !(de|des)|~buscar|~encontrar|~revisar|~comprobar|~mirar|~verificar
      |~consultar|listar|lístame|~enumerar|~visualizar|~obtener|~conseguir|~traer|~recuperar|~confirmar|~informar
      |~contarme|~proporcionar|~chequear|~checar|~repasar|~indicar|~mencionar|~nombrar|~desplegar|~localizar
      |~recitar|~describir|~sacarme|oír|~escuchar|saber|conocer|~echar un (vistazo|ojo)|háblame (de|del)`,
    ask: `!@ignorable (qué|cuál|cuáles|cuándo|cuánto|cuánta|cuántos|cuántas|dónde|hay !que|tengo !que|tenemos|tienes
      |está|están|es|son|queda|quedan|existe|existen|algún|alguna|he|puse|si)`,
    whatIs: '(cuál|cuáles|qué|q) (es|son|era|fue|será|sería)',
    named: `~llamado|~llamada|~titulado|~titulada|~etiquetado|~etiquetada|que se (llame|llama|llamen|titule)
      |con [el] (nombre|título) [de]|de nombre|y (llámalo|llámala)`,
    about: 'sobre|acerca (de|del)|(~relacionado|~relacionada) con|(respecto|referente) (a|al)|lo (de|del)',
    all: '(todos [los]|todas [las]|ambos|ambas|cualquier|cada uno de) {all=true}',
    position: '{ordinal}|(último|última|más reciente) {ordinal=-1}|(próximo|próxima|siguiente) {ordinal=1}',
    existing: `~actual|actualmente|~existente|~activo|~activa|~activada|~pendiente|~programado|~programada
      |~configurado|~configurada|~establecido|~establecida|~puesto|~puesta|~fijado|~fijada|~guardado|~guardada
      |en (curso|marcha)|permanentemente|próximos|próximas|futuros|todavía|(para|por) mí !{word}
      |[que] (tengo|tienes|tenga|puse|creé|hice|establecí|he (puesto|creado|hecho))|que (programé|configuré)
      |(en|de|del) [mi|el] (móvil|teléfono|celular|dispositivo)`,
    itemDetail: '(estado|información|detalles|configuración|ajustes|progreso|duración) -0.5',
    answerLeadIn: 'es|se llama|llámala|llámalo|[a|en|de] [la|mi] lista',
    answerLeadOut: 'se llama',
    choose: '~elegir|elijo|~escoger|~seleccionar|~abrir|~usar|~poner|~darme|prefiero|me quedo con|es',
    optionNoun: 'opción|resultado|número|archivo|versión',
    optionPosition: `[el|la|al|a la] (({ordinal}|de arriba {ordinal=1}|(último|última|de abajo) {ordinal=-1}
      |(penúltimo|penúltima) {ordinal=-2}) [<optionNoun>]|[opción] [número] {ordinal:integer})`,
    aloud: 'en (voz alta|alto)',
    again: 'otra vez | de nuevo | nuevamente | una vez más',
    relation: `mamá|madre|mami|papá|padre|papi|padres|hermana|hermano|esposa|esposo|mujer|marido|pareja|novia|novio
      |hijo|hija|abuela|abuelo|nieto|nieta|tía|tío|prima|primo|sobrina|sobrino|jefe|jefa|[mejor] (amigo|amiga)
      |vecino|vecina|suegro|suegra|cuñado|cuñada|médico|médica|doctor|doctora|dentista|abogado|abogada|casero|casera
      |fontanero|niñera|veterinario`,
    unneeded: '[ya] no ([me] (hace|hacen) falta|es (necesario|necesaria)|(lo|la|los|las) (necesito|quiero))',
    didCreate: `[ya] (programé|configuré|creé|fijé|activé) !!(algún|alguna)|ya (programé|configuré|creé)|estableciste
      |pusiste|programaste|configuraste`,
  },
};
