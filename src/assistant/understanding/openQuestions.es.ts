import { NO_INTENT, type Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    openTopic: `~noticia|titular|titulares|~receta|letra|acciones|bolsa|~caloría|definición|significado|significa
      |sinónimo|wikipedia|~chiste|~poema|redacción|~historia|cuento|población|~temporada|~película|inventó|descubrió
      |~idea|~consejo|cocinar|hornear|planeta|marte|la luna|(del|en el) mundo|de la tierra|en el espacio|del sol
      |correo electrónico|tipo de clima|temperatura (corporal|interna|ambiente|de (ebullición|fusión|cocción))`,
    fixture: '~puerta|~ventana|garaje|maletero|portón|~persiana|~cortina|coche|carro|motor|una cuenta|botella',
    featureNoun: `~alarma|despertador|despertadores|~temporizador|~cronómetro|~recordatorio|~nota|~calendario
      |volumen|~lista`,
    essayTopic: `ventajas|beneficios|desventajas|propósito|origen|historia|tipos|ejemplos|consejos|trucos|ideas
      |curiosidades|~chiste|poema|cuento|formas|pasos|efectos|importancia`,
    newsTopic: 'economía|económica|económico|elecciones|mercado|ventas|acciones|cumbre|acuerdo|daños|víctimas|muertos',
    food: 'pollo|pavo|cerdo|carne|filete|pescado|salmón|~huevo|arroz|pizza|pan|vino|leche|aceite|chocolate|sopa',
    planet: 'marte|venus|mercurio|júpiter|saturno|urano|neptuno|plutón|la luna',
  },
  rules: [
    {
      intent: NO_INTENT,
      patterns: [
        '* <openTopic> * +2.5',
        '^ ([a|de|con] (quién|quiénes)|por qué|~definir|~explicar|~traducir|recomienda|recomiéndame|~comparar) * +3.5',
        '^ (cómo (se|puedo|hago|hacer|funciona|funcionan|abro|pongo)) * +2.5',
        '^ (cuándo (fue|se|salió|sale|nació|murió)|de dónde|qué (causa|pasó|pasa si|tipo de|clase de)) * +2',
        '^ (qué (es|son) [un|una]) * +1.5',
        '^ (~escribir|~redactar|~inventar) * (sobre|acerca de) * +2.5',
        '^ (<open> [el|la|las|mi] <fixture>) * +3',
        `* (~avisarme|~notificarme|~alertarme|~notificación|~alerta|~aviso) * (~noticia|acciones|titulares|novedades
          |precio|elecciones|pasa algo) * +8`,
        `* (eventos (actuales|históricos|mundiales|recientes)|(alta|baja) [jamás] registrada|(de|en el) horno
          |de cocción) * +3`,
        '^ (~reservar [un|una] (mesa|vuelo|hotel|habitación|billete|taxi|coche)) * +4',
        '^ (cómo (funciona|funcionan)|qué es (un|una)) * +4',
        '^ (cuánto tiempo (lleva|tarda|se tarda|toma|dura|duró|vive|estuvo|hace que) !(el|mi|la)) * +2',
        '^ (cuántos|cuántas) * (hubo|tuvo|ganó|murieron|duró|tarda|tardan) * +2',
        '* (diferencia entre) * +2',
        '^ ((~preparar|~hacer) [un|una|el|la] (cena|comida|almuerzo|desayuno) !con|<create> un menú|<occasion> con <food>) * +2',
        '* (lista de ingredientes|vídeo (de|sobre) cómo) * +4',
        '^ (<howLong> <timeLeft> (para|desde|de) [el|la|los|las] !(el|la|mi|mis|que|este|ese|{dateTime}|<timer>) {word}) ... -1',
        '^ (~traducir|cómo se (dice|escribe|pronuncia)|qué (significa|quiere decir)) * +10',
        '* ((en|de) <planet>) * +3',
        `^ ((cuándo|dónde|en qué año) (se (celebró|firmó|creó|fundó|inventó)|fue|tuvo lugar|ocurrió|empezó|comenzó
          |terminó) !(mi|mis|{dateTime})) * +3`,
        `^ (<whatIs> (el|la) {word} más !(reciente|próximo|próxima|urgente|cercano|frío|<weatherState>|alta
          |baja)) * +1.5`,
        '^ (abrir (un|una) !(nuevo|nueva) {word} {word}) * -0.6',
        '^ ((~escribir|~redactar) (un|una) (correo|email|carta|poema|ensayo|cuento|discurso)) * +8',
        '^ ((cuál|cuándo) fue (el primer|la primera) !(<event>|alarma|recordatorio|nota)) * +4',
        '^ (<whatIs> el volumen [{word}] (que|de (un|una))) * +3',
        '* (~caloría|carbohidratos|~proteína) * ({from:unitName} de {word}) * +5',
        '^ (<show> el [último] (informe|artículo|reportaje) <about>) * +1',
        '^ (qué (hora|día) era cuando|letra de) * +8',
        '^ (~escribir|~redactar) * (nota|mensaje|texto) * (en (verso|rima)|al estilo de) * +6',
        `^ ((~escribir|~redactar) (un|una) {word} (gracioso|divertido|romántico|formal|bonito|original
          |de disculpa)) * +6`,
        '^ ((cómo|se puede) (rastrear|terminar|grabar|bloquear|desviar|recuperar|escribir|redactar)) * +4',
        '^ <open> ([el|la|las|mis] [últimas] (noticias|periódico|titulares|bolsa|acciones)) * +4',
        '* (precio (del|de la) (oro|plata|petróleo|gasolina|barril)) * +3',
        // Questions about alarms, lists and the like in general, not about the user's own.
        `^ (quién|por qué|desde cuándo (existe|existen)|para qué (sirve|sirven)|qué (significa|es (un|una))
          |describe (un|una)|define|~explicar|cuánto (cuesta|vale)|dónde (comprar|compro|venden)) *
          <featureNoun> * +6`,
        '^ (cómo (funciona|funcionan|se (usa|pone|hace|calcula|mide)|poner|hacer|usar|calcular)) * <featureNoun> * +6',
        '* ((mejor|mejores) [(app|aplicación) de] <featureNoun>) * +5',
        '^ ((los|las|un|una) <featureNoun> (son|es|pueden|puede|causan|sirven) !(para|a|de)) * +3',
        `^ ([<whatIs>|qué|~contar|dame] [el|la|los|las|un|una|algunos] <essayTopic> (de|del|para|sobre|tiene) !(mi
          |mis)) * <featureNoun> * +6`,
        '^ (~enseñar (a|cómo)|~mostrar cómo !(está|estará|va)) * [<featureNoun>] * +6',
        '* ((la palabra|el término) <featureNoun>) * +5',
        '^ (de dónde (viene|vienen|proviene)) * <featureNoun> * +3',
        '* (~alarma (de|del|contra) (humo|~incendio|coche|robo|seguridad)) * +3',
        '^ ((es|son) (~malo|~mala|~bueno|~buena|~útil|~peligroso|~sano)) * <featureNoun> * +4',
        // Other senses of weather words.
        '^ (a qué temperatura !(estamos|está)|<whatIs> la temperatura para (freír|asar|cocer)) * +1',
        '* (<event>|<weather>|<precipitation>) * (~noticia|titulares|economía|acciones) * +5',
        '* (<weather>|<precipitation>) * <newsTopic> * +3',
        '* <newsTopic> * (<precipitation>|clima) * +3',
        '* (~noticia|titulares|novedades|~actualización !(del clima)|afecta) * (<event>|<precipitation>|clima) * +5',
        '* (clima (de|del|en) [la|el|un|una] (selva|tundra|taiga|desierto|sabana|bosque|bioma|región)) * +3',
        '^ ((~poner|<raise>|<lower>|~cambiar|~ajustar) [la|el] (temperatura|calefacción|termostato)) * +2',
        '* (<weather>|hora|día) * (en <planet>) * +4',
        '^ ([en] (dónde|qué (país|ciudad|lugar|parte|estación|mes))) * (<precipitationVerb>|<precipitation>) * +3',
        `^ (<whatIs> el clima (de (la|los|las)|del) !({dateTime}|semana|día|fin|tarde|noche|mañana|ciudad|próxima
          |próximos)) ... +1`,
        '* (temperatura ... <food>|<food> (caliente|frío|fría)) * +2',
        // Remarks and qualified requests, which must not delete anything.
        '(<delete>|<stop>) * (excepto|salvo|menos (el|la|los|las)|pero no) * +14',
        '<delete> ... <featureNoun> ... (sin querer|por (error|accidente)) $ +4',
      ],
    },
  ],
};
