import { compileOpening, compilePattern, type StatementPatterns } from './patterns';

const WORD = '[a-zà-ü]+';
const CLITICS = '(?:(?:me|te|se|nos|les?|l[oa]s?) )';
const PAST_MARKER = `(?:(?:yo|ya|no|ayer|anoche|antes|sin querer|creo que) |${CLITICS})`;
const DETERMINER = '(?:mis?|el|la|los|las|sus?|est[ea]|es[ea])';
const SUBJECT = `(?:él|ella|eso|esto|alguien|nadie|${DETERMINER} ${WORD}(?: del? (?:la |mi )?${WORD})?)`;
/** The excluded verbs introduce dictated text. */
const INFINITIVE = '(?!record|avis|anot|apunt|dec|escrib|mand|envi|respond|contest|crear|tomar)[a-zñ]+[aei]r(?:se|me)?';
const EVALUATION = `(?:(?:car|san|mal|buen|peligros|aburrid|rot|estropead|molest|viej|just|rar|fe)[oa]|i?legal
  |(?:in)?[úu]til|f[aá]cil|dif[ií]cil|gratis|horrible|imposible|desastre|rollo)(?:e?s)?`;

export const patterns: StatementPatterns = {
  // Only its accent tells "borré" from the request "borre". In "olvidé poner", the action has not happened yet.
  report: compileOpening(
    `(?:${PAST_MARKER}|hoy )*(?!qued|acab|termin)[a-zñ]{3,}é(?! [a-zñ]+[aei]r\\b)`,
    // "Añadí" is also the imperative of vos, so it needs a marker of the past.
    `(?:${PAST_MARKER}+|(?<=¿))[a-zñ]{3,}í`,
    '[a-zñ]{3,}í(?!.* que )(?=.*(?<! de) (?:ayer|anoche|sin querer|por error|hace un rato)\\W*$)',
  ),
  remark: compileOpening(
    `(?:yo |a mí )?(?:odio|detesto|no soporto|suelo|solía|tengo demasiad[oa]s
      |me (?:cuesta|(?:molest|agobi|estres|encant)an?|aburren?))`,
    `(?:yo )?(?:casi )?(?:siempre|nunca|a veces|normalmente) ${CLITICS}*(?!necesito|quiero)[a-zñ]+o`,
    'no (?:puedo|consigo|logro|sé) (?!olvidar|o[ií]r|escuchar)\\S+|no oigo (?:la alarma|el despertador)',
    `${CLITICS}+(?!acabó|terminó)[a-zñ]+ó|acabo de \\S+`,
    `(?:ayer|anoche) ${CLITICS}?(?:puse|hice|tuve)`,
    `${SUBJECT} (?:(?:no|siempre|nunca|ya) )?${CLITICS}*(?:[a-zñ]+ó|pus[oe]|hizo|ponen?|apagan?|despiertan?|recuerdan?
      |mandan?|envían?|pospone|odia|usan?)`,
    `(?!cu[aá]n|d[oó]nde|qu|ya |se |no )${WORD} ${CLITICS}?(?:borró|quitó|apagó|canceló|cambió|eliminó|puso)`,
  ),
  evaluation: compileOpening(
    `(?:${INFINITIVE}|${DETERMINER}) .{0,60}\\b(?:es|son|fue|era|está)(?: (?:muy|tan|una?))* ${EVALUATION}\\W*$`,
    `${INFINITIVE}(?!.* que ) .{0,40}\\b(?:me (?:pone|cuesta|agobia|da (?:miedo|pereza|ansiedad))|sirve de algo)`,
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
      (?:(?:me )?(?:puedes|podrías)|por favor|necesito|toma nota|llam[aá] a|alarma a las?|temporizador de \\d+
      |(?:p[oó]n|haz|crea|a[ñn][aá]de|agr[eé]ga|ap[uú]nta|an[oó]ta|qu[ií]ta|b[oó]rra|canc[eé]la|elim[ií]na|ap[aá]ga
      |desact[ií]va|enci[eé]nde|[aá]bre|s[uú]be|b[aá]ja|recu[eé]rdame|av[ií]same|despi[eé]rtame|mu[eé]strame|dime|dile
      |devu[eé]lvele|escr[ií]bele)(?:me)?(?:l[oa]s?)?)`,
  ),
};
