import { compileOpening, compilePattern, type StatementPatterns } from './patterns';

const WORD = '[a-zà-ü]+';
const CLITICS = '(?:(?:me|te|se|nos|les?|l[oa]s?) )';
const PAST_MARKER = `(?:(?:yo|ya|no|ayer|anoche|antes|sin querer|creo que) |${CLITICS})`;
const DETERMINER = '(?:mis?|el|la|los|las|sus?|est[ea]|es[ea])';
const TIME_NOUN = `(?:lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bados?|domingos?|mañana|tarde|noche
  |(?:fin de )?semana|vez)`;
const DAY = `(?:(?:pasado )?mañana|(?:el|est[ea]) ${TIME_NOUN})`;
/** In "esta noche manda un mensaje", the first words are no subject. */
const SUBJECT = `(?!${DETERMINER} ${TIME_NOUN} ${CLITICS}*[a-zñí]+[ae] )
  (?:él|ella|eso|esto|alguien|nadie|${DETERMINER} ${WORD}(?: del? (?:la |mi )?${WORD})?)`;
/** The excluded verbs introduce dictated text. */
const INFINITIVE = '(?!record|avis|anot|apunt|dec|escrib|mand|envi|respond|contest|crear|tomar)[a-zñ]+[aei]r(?:se|me)?';
/** A plural object cannot be the subject of the singular verb after it, so the infinitive is: "anotar gastos ayuda". */
const ACTIVITY = `[a-zñ]+[aei]r (?:(?:l[oa]s|tus) )?(?:todo|
  (?!(?:${DETERMINER}|${TIME_NOUN}|carlos|marcos|lucas|mercedes|nieves|lourdes|dolores) )${WORD}[aeo]s)
  (?: ${WORD}ndo| a (?:mano|diario)| de noche| cada día)?`;
const EFFECT = `(?:no )?(?:(?:me|te|nos) )?(?:ayuda (?:mucho|a (?:no )?${WORD}r(?:se|me|te)?)
  |sirve (?:de|para ${WORD}r(?:se)?)
  |(?:mejora|reduce|aumenta|evita) (?:el|la|los|las)|(?:cuesta|ahorra|gasta) (?:dinero|tiempo|batería|much[oa])
  |relaja|estresa|vale la pena)`;
const EVALUATION = `(?:(?:car|san|mal|buen|peligros|aburrid|rot|estropead|molest|viej|just|rar|fe)[oa]|i?legal
  |(?:in)?[úu]til|f[aá]cil|dif[ií]cil|gratis|horrible|imposible|desastre|rollo)(?:e?s)?`;

export const patterns: StatementPatterns = {
  // Only its accent tells "borré" from the request "borre". In "olvidé poner", the action has not happened yet.
  report: compileOpening(
    `(?:${PAST_MARKER}|hoy )*(?!qued|acab|termin)[a-zñ]{3,}é(?! [a-zñ]+[aei]r\\b)`,
    // "Añadí" is also the imperative of vos, so it needs a marker of the past.
    `(?!(?:ya )?te pedí)(?:${PAST_MARKER}+|(?<=¿))[a-zñ]{3,}í`,
    '[a-zñ]{3,}í(?!.* que )(?=.*(?<! de) (?:ayer|anoche|sin querer|por error|hace un rato)\\W*$)',
  ),
  remark: compileOpening(
    `(?:yo |a mí )?(?:odio|detesto|no soporto|suelo|solía|tengo demasiad[oa]s
      |me (?:cuesta(?! (?:levantar|despertar)me\\D* (?:una|dos|otra) alarma)
      |(?:molest|agobi|estres|encant)an?|aburren?))`,
    `(?:yo )?(?:casi )?(?:siempre|nunca|a veces|normalmente) ${CLITICS}*(?!necesito|quiero)[a-zñ]+o`,
    'no (?:puedo|consigo|logro|sé) (?!olvidar|o[ií]r|escuchar)\\S+|no oigo (?:la alarma|el despertador)',
    `${CLITICS}+(?!acabó|terminó)[a-zñ]+ó|acabo de \\S+`,
    `(?:ayer|anoche) ${CLITICS}?(?:puse|hice|tuve)`,
    `${SUBJECT} (?:(?:no|siempre|nunca|ya) )?${CLITICS}*(?:[a-zñ]+ó|pus[oe]|hizo|ponen?|apagan?|despiertan?|recuerdan?
      |mandan?|envían?|pospone|odia|usan?)`,
    `(?!cu[aá]n|d[oó]nde|qu|ya |se |no )${WORD} ${CLITICS}?(?:borró|quitó|apagó|canceló|cambió|eliminó|puso)`,
  ),
  evaluation: compileOpening(
    // Neither "está" nor a feminine adjective describes an infinitive: "apagar la alarma, es muy molesta".
    `(?:${INFINITIVE}(?!.*(?:a\\W*$| está ))|${DETERMINER}) .{0,60}\\b(?:es|son|fue|era|está)(?: (?:muy|tan|una?))*
      \\s${EVALUATION}\\W*$`,
    `${ACTIVITY} (?:${EFFECT}|es(?: (?:muy|tan|un))* ${EVALUATION}\\W*$)`,
    `${INFINITIVE}(?!.* que ) .{0,40}\\b(?:me (?:pone|cuesta|agobia|relaja|da (?:miedo|pereza|ansiedad))|sirve de algo)`,
  ),
  dictation: compilePattern(
    `(?:^\\S+r(?:le|me)? (?:una? )?(?:nota|recordatorio|evento|(?:mensaje|alarma) .* que)
      |^(?:pregunt|cont|coment)ar(?:le)? .* (?:que|si)
      |\\b(?:recu[eé]rdame|av[ií]same|dile|(?:anota|apunta|recuerda) que))`,
    '',
  ),
  advice: compileOpening(
    `(?:a )?(?:qu[eé]|cu[aá]l|cu[aá]n[dt][oa]s?|c[oó]mo)(?: \\w+)? ${CLITICS}?
      (?:deber[ií]a|conviene|recomiendas|pongo|digo|escribo|respondo|\\w+ la gente)`,
    '(?:dame )?(?:trucos|consejos|ideas|formas|maneras) (?:para|de)',
    'deber[ií]a|se pueden (?:recuperar|ver|leer)',
  ),
  question: compileOpening('(?:a |por |para )?qué(?! tal| no )|a que hora|cómo|cuál|dónde'),
  laterRequest: compilePattern(
    `(?<=\\S )(?<!\\b(?:qu[eé]|no|se|si|nunca|siempre|cómo|dónde|cuando|o|me|te|le|lo|la|el|una?|mi) )
      (?:${DAY},? (?:así que )?(?=.*(?:alarma|despi?[eé]rta|recu[eé]rda|recordatorio)))?
      (?:(?:me )?(?:puedes|podrías)|por favor|necesito|toma nota|(?:llam|avis)[aá] a
      |(?:alarma|despertador) a las?|temporizador de \\d+|(?:program|agend|mand|env[ií]|inici)[aá] (?:una?|dos|otr[oa])
      |(?:silencia|lee) (?:el|la)|(?:responde|contesta) que|escribe a|poné|(?:agreg|anot|apunt|borr|cancel|apag)á
      |(?:p[oó]n|haz|crea|a[ñn][aá]de|agr[eé]ga|ap[uú]nta|an[oó]ta|qu[ií]ta|b[oó]rra|canc[eé]la|elim[ií]na|ap[aá]ga
      |desact[ií]va|enci[eé]nde|[aá]bre|s[uú]be|b[aá]ja|recu[eé]rdame|av[ií]same|despi[eé]rtame|mu[eé]strame|dime|dile
      |m[aá]ndale|av[ií]sale|resp[oó]ndele|cont[eé]stale|prende|p[aá]ral[oa]|det[eé]nl[oa]
      |devu[eé]lvele|escr[ií]bele)(?:me)?(?:l[oa]s?)?)`,
  ),
};
