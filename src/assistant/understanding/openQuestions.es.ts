import { NO_INTENT, type Grammar } from '../../nlu/grammar/types';
import { requireHistoricalYear, requirePreteriteVerb } from './openQuestions.slots';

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
    newsTopic: `economía|económica|económico|elecciones|mercado|ventas|acciones|cumbre|acuerdo|daños|víctimas|muertos
      |ibex|nasdaq|bolsa|cáncer|enfermedad`,
    food: `pollo|pavo|cerdo|carne|filete|pescado|salmón|~huevo|arroz|pizza|pan|vino|leche|aceite|chocolate|sopa|postre
      |~galleta|tarta|pastel|salsa|queso|mantequilla`,
    planet: 'marte|venus|mercurio|júpiter|saturno|urano|neptuno|plutón|la luna',
    triviaNoun: `~actor|actriz|~personaje|~cantante|banda|álbum|disco|~canción|~película|~serie|~episodio|~capítulo
      |~temporada|~libro|novela|género|~país|continente|~equipo|~jugador|~presidente|rey|~animal|órgano|instrumento
      |aparato|capa|~factor|proceso|ley|siglo|época|década|guerra|idioma|distancia|edad|puesto|empresa
      |~zona !horaria`,
    triviaVerb: `causó|provocó|ganó|golpeó|azotó|destruyó|desencadenó|murió|murieron|nació|fundó|estrenó|estrena|filmó
      |rodó|se grabó|publicó|lanzó|compuso|canta|cantó|cantaba|interpreta|protagoniza|emite|emiten|determina
      |determinan|regula|representa|simboliza|transmite|originó|se (mide|forma|forman|produce|producen|considera)`,
    questionStart: '[a|de|en|con|para|desde] (qué|cuál|cuáles|cuándo|dónde|cómo|cuánto|cuánta|cuántos|cuántas)',
    ownItemAhead: `[{word} [{word} [{word} [{word}]]]] (mi|mis|me|tengo|tenemos|{quantity}|de <messagingApp>
      |(el|la|del|este|esta|<position>) (lista|alarma|temporizador|recordatorio|<calendar>|<event>))`,
    writingOccasion: `(de|para) [el|la|un|una] (cumpleaños|amor|ánimo|agradecimiento|despedida|disculpa|pésame|bienvenida
      |felicitación|aniversario|boda|navidad|año nuevo|buenos días|buenas noches|día (de|del)|felicitar|agradecer
      |renuncia|queja|justificar|pedir perdón|ligar|enamorar)|~motivador|~motivadora|~bonito|~bonita|~gracioso
          |~graciosa|~romántico
      |~romántica|~inspirador|~célebre|~famoso|~famosa|~argumentativo|~narrativo|~formal`,
    knowledgeSet: `países|capitales|planetas|continentes|ríos|presidentes|reyes|verbos|preposiciones|elementos químicos
      |animales|dioses|huesos|mejores|principales|mayores|sinónimos|ventajas|pros`,
    newsOutlet: 'cnn|bbc|fox news|nbc|cbs|npr|reuters|rtve|r . t . v . e',
  },
  rules: [
    {
      intent: NO_INTENT,
      patterns: [
        '* <openTopic> * +2.5',
        `^ ([a|de|con] (quién|quiénes)|por qué !(no me)|~definir|~explicar|~traducir|recomienda|recomiéndame
          |~comparar) * +3.5`,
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
        `^ (<howLong> (lleva|tarda|se tarda|toma|dura|duró|vive|estuvo|hace que) !(mi
          |[el|la|este] (<timer>|<event>|<precipitation>))) * +1.5`,
        '^ (cuántos|cuántas) * (hubo|tuvo|ganó|murieron|duró|tarda|tardan) * +2',
        '* (diferencia entre) * +2',
        `^ ((~preparar|~hacer) [un|una|el|la] (cena|comida|almuerzo|desayuno) !con|<create> un menú
          |<occasion> con <food>) * +2`,
        '* (lista de ingredientes|vídeo (de|sobre) cómo) * +4',
        `^ (<howLong> <timeLeft> (para|desde|de) [el|la|los|las] !(el|la|mi|mis|que|este|ese|{dateTime}
          |<timer>) {word}) ... -1`,
        '^ (~traducir|cómo se (dice|escribe|pronuncia)|qué (significa|quiere decir)) * +10',
        '* ((en|de) <planet>) * +3',
        `^ ((cuándo|dónde|en qué año) (se (celebró|firmó|creó|fundó|inventó)|fue|tuvo lugar|ocurrió|empezó|comenzó
          |terminó) !(mi|mis|{dateTime})) * +3`,
        `^ (<whatIs> (el|la) {word} más !(reciente|próximo|próxima|urgente|cercano|frío|<weatherState>|alta
          |baja)) * +1.5`,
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
        // Trivia, in which a title or a term may contain the words of a command.
        '^ (<questionStart> <triviaNoun> !(siguiente|anterior|<ownItemAhead>)) * +8',
        '^ <questionStart> * (<triviaVerb> !<ownItemAhead>) * +5',
        `^ ((en qué año !(estamos|es)|de qué año|en qué (consiste|se basa)|para qué se (usa|utiliza)
          |desde cuándo existe|(cuál|cuáles) de (los|las) siguientes|de qué (trata|va|está hecho) !(este|esta|esto
          |(el|la) (<documentNoun>|página|pantalla))|dónde (ver|transcurre)|qué le (pasa|ocurre))
          !<ownItemAhead>) * +7`,
        `^ ([<whatIs>] [el|la|los|las] (reparto|elenco|actores|personajes|autor|cantante|director|origen|trama|acordes
          |función|propósito|características|causas|consecuencias|efectos|ejemplos) (de|del) !<ownItemAhead>) * +7`,
        '^ ([<whatIs>] [la] ~probabilidad) * (~dado|~moneda) * +6',
        `^ ((cuántos|cuántas) !({unit}|{currency}|<featureNoun>|<event>|<message>|elementos|artículos|cosas|productos
          |tareas|grados) {word} (tiene|tienen) !<ownItemAhead>) * +4`,
        `* ((precio|valor) (de|del) !([el|la|un|una] ({currency}|{money}|moneda|divisa|cambio|compra|venta)) {word})
          ... (en {currency}) $`,
        '^ (<questionStart>|<show>) * ((precio de|cuesta|vale) una libra de !({place}|{dateTime}) {word}) $',
        '* (quién (la|lo) (canta|escribió|dirigió)) $ +6',
        '^ <questionStart> * (<event> (de|del) [la] (otan|onu|opep|fed|g {integer}|ufc|wwe|senado)) $ +3',
        '^ (recuerdas (el|la|los|las) !<ownItemAhead>) * +7',
        '^ ((carga|lanza) (de|del) !(nuevo|una vez)) * +1',
        '^ ((qué|cuánto) (hace|gana|mide|pesa) (un|una) !{unit} {word}) * +1',
        `^ [<whatIs>|<show>] _ ([el|la|un] (definición|significado|sinónimo|antónimo|plural|etimología|fórmula) (de
          |del) !([{word} [{word}]] (mi|mis))|cómo (se deletrea|llaman)|qué nombre recibe) * +9`,
        '^ (qué es|define) _ ([el|la|un|una] (<featureNoun>|<exchangeRate>|humedad|memorándum|agenda)) $ +4',
        `^ ((cómo se (llama|llaman|llamaba)|[<whatIs> el] nombre (de|del)) !([el|la|las|esta] (<featureNoun>
          |<position>|<event>)|<ownItemAhead>)) * +3`,
        `^ (<questionStart> !<ownItemAhead>) * (notas musicales|~nota (de|del) [la|un|una] (guitarra|piano|escala
          |acorde|corte)|~lista de (éxitos|billboard|forbes)|estado de alarma) * +6`,
        '^ ([me] (recuérdame|recuerdas) (quién|cómo (se|funciona|era)|por qué|qué (es (un|una)|significa))) * +10',
        '^ [<show>|~hacer|~escribir|~generar] (<list> (de|con) [los|las] [{integer}] <knowledgeSet> !que) * +4',
        `... (cómo (lo|la|los|las|se|puedo) {word}|cuánto cuesta !{word}|dame (ideas|consejos)
          |qué (hago|puede|puedo hacer|me recomiendas)|de dónde viene
          |cuál me recomiendas|es normal) [{word}] $ +2.5`,
        // Requests to write or plan something.
        `^ [<show>|<want>|~escribir|~redactar|~inventar] _ ([un|una|unos|algunos] (~mensaje|~texto|~nota|citas)
          <writingOccasion> !([{word}] (a|al|diciendo|que))) * +7`,
        `^ ((~organizar|~planificar|~planear|~preparar|~diseñar|~armar) (un|una|mi) (viaje|dieta|menú|rutina|ruta
          |itinerario|plan|escapada|presupuesto)) * +5`,
        '^ ((escríbeme|redáctame|dame|dime) (un|una) (texto|mensaje) !(a|al)) * +6',
        '^ (~contarle (a|al) [mi] {word} (un|una) (cuento|chiste|historia)) * +3',
        '^ ((~responder|~contestar) (con|en) [solo] (una [sola]|{integer}) (~palabra|~frase)) * +11',
        '^ (respóndeme|contéstame) * +6',
        '^ ((hazme|dame|escríbeme) una lista (de|con) (ideas|consejos|preguntas|formas|razones|nombres)) * +6',
        '* (~sonido (del teclado|de la cámara)) * +2',
        '* (en (python|java|javascript|arduino|html|sql)) $ +3',
        // Instructions in general: the object is indefinite or belongs to another product.
        '^ (!<callVerb> {word} a alguien !(por teléfono) {word}) * +3',
        '^ ((<show>|<want>|hay) (un|una|alguna) [buena] <appNoun> (para|que)) * +4',
        '* (en (word|photoshop|windows)) $ +3',
        '^ (<create> (un|una) (<event>|~nota) (en (facebook|instagram|linkedin)|de prensa|al pie)) * +6',
        `* (~alarma (de|del|en) [el|la|mi|un|una] (coche|casa|moto|tienda|vecino) !({dateTime}|para)
          |contador (de|del) [la] (agua|luz|gas|visitas|palabras)) * +4`,
        `^ ([me] (recuérdame|recuerdas) (la|el|las|los) (fórmula|capital|reglas|definición|letra|diferencia)
          (de|del|entre) !<ownItemAhead>|avísame si (me equivoco|estoy equivocado|no entiendes)) * +10`,
        '^ ((otra|otro|una) <track> (como|parecida|parecido|similar|de)) * +2',
        // Other senses of a command's words.
        '^ [eso|esto|tú] ^ (me (recuerda|recuerdas|recuerdan) [mucho] (a|al) !(la|las|{dateTime}|qué)) * +11',
        '* ((muy|tan|más|estoy|estás) lista|del silencio) $ +1',
        '^ (la (cena|comida|mesa|ropa) [ya] está lista) $',
        `^ (<open> (un|una) !(nuevo|nueva|<appNoun>|<documentNoun>|<mediaNoun>|<featureNoun>|<popularApp>|navegador
          |dado|moneda|mapa|pestaña|<tool>|{word} <appNoun>)) * +2`,
        // Idioms, unless an installed app has that name.
        `^ (~entrar en !{appLabel} (calor|pánico|razón|vigor|coma|crisis|trance|shock|acción|juego|escena|conflicto
          |guerra|materia|~detalle|erupción|quiebra|recesión|cetosis|confianza|celo|depresión))
          [(con|por|antes|para) *] $ +3`,
        `^ (~abrir !{appLabel} (fuego|paso|boca|brecha|los ojos|la mente|el (apetito|corazón|debate|marcador))
          |~arrancar de (raíz|cero)|~cargar (con {word}|las pilas)) [(a|con|contra|entre) *] $ +4`,
        '^ ((abre|abren) (hoy|mañana|los domingos|los ojos|la boca|tu (mente|corazón))) * +3',
        '* (volumen (de|del) [la|un|una] (ventas|negocio|agua|tráfico|trabajo|datos|cubo|cono|cilindro|esfera)) * +3',
        '^ (~cambiar de tema|(~ir|~llevarme|~llegar) a {word} en (tren|coche|avión|autobús|metro)) $ +2',
        // Requests for news and recipes.
        `^ [<show>|<want>|hay] ([las|los|más] [últimas|últimos] (~noticia|artículos|~reportaje|titulares
          |novedades) (<about>|de|del) !(<list>|<calendar>|<ownItemAhead>|tiempo|clima)) * +8`,
        `^ ((qué (se sabe|dice la prensa)|hay algo nuevo|ponme al (día|corriente)|<show> lo último) (<about>|de
          |del) !(<ownItemAhead>|<messagingApp>|<calendar>|[el] (tiempo|clima))) * +8`,
        '^ (<goTo>|<create> una (notificación|alerta) +3) ... <newsOutlet> * +1',
        '^ <questionStart> * (están listas) * +4',
        '* ((de|la) última hora|(palabra|frase|~tema|santo|foto) del día) $ +2',
        '^ (es saludable|tiene gluten|qué lleva|ingredientes (de|del|para)) * +1',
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
        '^ (qué <featureNoun> es [el|la] mejor) * +4',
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
        `* ((temperatura|humedad|clima) (ideal|normal (de|del) !{dateTime}|adecuada|óptima|correcta|recomendada|segura
          |predominante|típico|tropical|mediterráneo|polar|[media] anual)|viento solar) * +4`,
        '^ [<whatIs>|<show>] ([la] temperatura de (un|una) !(día|semana) {word}) * +1',
        `^ <questionStart> * (<precipitationVerb>|<precipitation>) * ((al|por|cada) año|por (última|primera) vez
          |de la historia) * +4`,
        '* ((mejor|peor) tiempo en los|tiempo (extra|verbal|récord|de (vuelo|viaje|vida|espera|gestación))) * +2',
        '* ((el|del) huracán !({dateTime}|en|a|llegará|viene|va) {word}) * +1',
        '^ (dónde (está|están|queda|se encuentra)) * (<weatherState>|<weatherMeasure>|sol) * +1',
        // Remarks and qualified requests, which must not delete anything.
        '(<delete>|<stop>) * (excepto|salvo|menos (el|la|los|las)|pero no) * +14',
        '<delete> ... <featureNoun> ... (sin querer|por (error|accidente)) $ +4',
      ],
    },
    {
      intent: NO_INTENT,
      buildSlots: requirePreteriteVerb,
      patterns: [
        `^ ((cuándo|dónde) [se] !(<precipitationVerb>|sonó|cayó) {verb:word} !(<ownItemAhead>
          |[el|la|este|esta] [<position>] (<featureNoun>|<timer>|<message>|<documentNoun>))) * +3`,
      ],
    },
    {
      intent: NO_INTENT,
      buildSlots: requireHistoricalYear,
      patterns: [
        `* (<precipitation>|<precipitationVerb>|<weather>|temperatura|<event>|listas|valor
          |valía) * (en [el año] {year:integer}) $ +5`,
      ],
    },
  ],
};
