import { createSpan, WEEKEND_WEEKDAYS, WORKING_WEEKDAYS } from './fields';
import { SPANISH_HOLIDAY_PATTERNS } from './holidayPatterns';
import type { LanguageRules, RuleTable } from './ruleTable';
import {
  createInterval,
  defineHolidays,
  defineMonths,
  defineWeekdays,
  END_OF_DAY,
  MERIDIEMS,
  MIDNIGHT,
  NOON,
  NOW,
  SHARED_RULES,
  STRONG,
  WEAK,
} from './sharedRules';

const WEEKDAYS = 'domingo|dom lunes|lun martes miercoles|mie|mier jueves|jue viernes|vie sabado|sab';
const PLURAL_WEEKDAYS = 'domingos|domingo lunes martes miercoles jueves viernes sabados|sabado';
const MONTHS =
  'enero|ene febrero|feb marzo|mar abril|abr mayo|may junio|jun julio|jul agosto|ago ' +
  'septiembre|setiembre|sep|sept octubre|oct noviembre|nov diciembre|dic';
const MINUTES = 'minutos|minuto|min|mins';
const HOURS = 'h|hs|hr|hrs|horas';
const NEXT = 'proximo|proxima|prox|siguiente';
const COMING = `${NEXT}|que_viene|que_entra|entrante`;
const UNTIL = 'a|al|hasta|-|–';
const NOT_QUANTITY = `!${MINUTES}|segundos|dias|semanas|meses|anos|%|:|/`;

/** The last alternative is an infinitive, with its enclitic pronouns. */
const BOUNDARY_PATTERN =
  /^(?:[.,;!?)]|que|y|o|a|para|con|en|lo|sobre|es|fue|sera|cae|tengo|hay|por|porfa|gracias|llamad[oa]|recuerdame|avisame|despiertame|pon|\w*[aei]r(?:[mts]e|nos)?(?:l[aeo]s?)?)$/;

function createTimeRules(): RuleTable {
  return {
    namedHour: [
      ['mediodia|medio_dia', NOON],
      ['medianoche|media_noche', MIDNIGHT],
    ],
    minuteAmount: [
      ['media', { minute: 30 }],
      ['un? cuarto', { minute: 15 }],
      ['tres|3 cuartos', { minute: 45 }],
      `!un|una <minuteCount> ${MINUTES}? !:`,
      ['un minuto', { minute: 1 }],
    ],
    minutesBeforeHour: [['un? cuarto', { minute: 15 }], '<roundMinuteCount>', `<minuteCount> ${MINUTES}`],
    spokenTime: [
      'cero? <hour> horas? y|con <minuteAmount>',
      ['<hour> menos <minuteAmount>', { isBeforeHour: true }],
      '<hour> horas? <minute> minutos?',
      '<hour> cero <minuteCount>',
      '<hour> cero_cero',
      "<hour> +'|’ <minute>",
    ],
    reading: ['<hour>', '<compactTime>', '<spokenTime>'],
    markedTime: [
      '<digitalTime> en_punto? <meridiem>?',
      [`<digitalTime> ${HOURS} <meridiem>?`, { is24Hour: true }],
      '<reading> en_punto? <meridiem>',
      '<reading> en_punto',
      '<lateHour> h|hs|hrs',
      ['al|a|las|a_las|faltando? <minutesBeforeHour> para la|las <hour> <meridiem>? !:', { isBeforeHour: true }],
      `<minuteCount> ${MINUTES}? pasadas|pasados|pasada de? la|las <hour> <meridiem>?`,
      ['12|doce m|m_.', NOON],
      '<namedHour>',
      '<namedHour> y <minuteAmount>',
      ['<namedHour> menos <minuteAmount>', { isBeforeHour: true }],
    ],
    timeAfterArticle: [
      '<markedTime>',
      `<reading> ${NOT_QUANTITY}`,
      [`<reading> ${HOURS} <meridiem>?`, { is24Hour: true }],
    ],
    timeSuffix: ['en_punto|y_pico|pasadas|mas_o_menos|aproximadamente', 'hora|horario de|del? <place>'],
    boundTime: ['la|las|el? <anyTime> <periodPhrase>?', `la|las <reading> ${HOURS}`],
    timePhrase: [
      `de|desde <boundTime> ${UNTIL} <end:boundTime> ${NOT_QUANTITY}|horas`,
      'entre <boundTime> y <end:boundTime>',
      'a|para|sobre|hacia|como_a|tipo? la|las|el? <markedTime> <timeSuffix>? <zone>?',
      'a|para|sobre|hacia|como_a|tipo|a_eso_de|alrededor_de|cerca_de|antes_de|pasadas|pasada la|las <timeAfterArticle> <timeSuffix>? <zone>?',
      'alas <timeAfterArticle>',
      ['las|tipo <timeAfterArticle> <timeSuffix>? <zone>?', WEAK],
      ['la !dos|tres|2|3 <timeAfterArticle>', WEAK],
      ['<reading>', { evidence: 'bare' }],
      ['al|a|el? final|fin|finalizar|acabar|terminar del|el dia', END_OF_DAY],
      ['al|el? final|fin de|del <nearDay>', END_OF_DAY],
    ],
    period: [
      ['madrugada', { period: 'dawn' }],
      ['manana|mananita', { period: 'morning' }],
      ['tarde|tardecita', { period: 'afternoon' }],
      ['tarde_noche|tarde_-_noche|nochecita', { period: 'evening' }],
      ['noche', { period: 'night' }],
    ],
    periodPhrase: [
      'de|por|en|a|para|durante la <period>',
      'de|en !manana <period>',
      ['esta_madrugada|al_amanecer|al_alba', { period: 'dawn' }],
      ['esta misma? <period>', { dayOffset: 0 }],
      ['este|esta <namedHour>', { dayOffset: 0 }],
      ['anoche', { dayOffset: -1, period: 'night' }],
      ['anteanoche|antenoche', { dayOffset: -2, period: 'night' }],
      ['^mas temprano|tempranito|a_primera_hora|en_el_desayuno|a_la_hora_del_desayuno', { period: 'morning' }],
      ['a_media_manana', { hour: 11, is24Hour: true }],
      ['a_media_tarde', { hour: 17, is24Hour: true }],
      ['a_la_hora de_comer|de_la_comida|del_almuerzo|de_almorzar', { period: 'midday' }],
      ['despues de_comer|del_almuerzo|de_almorzar', { period: 'afternoon' }],
      ['al_atardecer|al_anochecer|a_la_hora_de_cenar|a_la_hora_de_la_cena', { period: 'evening' }],
      ['despues_de_cenar|antes_de_dormir|antes_de_acostarme', { period: 'night' }],
    ],
    middayPhrase: [
      ['a|para|sobre|hacia? la|las? <anyTime> del|de|al mediodia|medio_dia', { period: 'midday' }],
      ['a|para|sobre|hacia? las doce|12 del_dia !de', NOON],
      ['a|para|sobre|hacia? las? <anyTime> de|de_la medianoche|media_noche', { period: 'night' }],
    ],
  };
}

function createDayRules(): RuleTable {
  return {
    weekday: defineWeekdays(WEEKDAYS, weekday => ({ weekday })),
    month: defineMonths(MONTHS),
    holiday: defineHolidays(SPANISH_HOLIDAY_PATTERNS),
    unit: [
      ['semana', { unit: 'week' }],
      ['fin_de_semana|finde', { unit: 'weekend' }],
      ['mes', { unit: 'month' }],
      ['ano', { unit: 'year' }],
    ],
    relativeUnit: [
      ['este|esta|el_resto_de_la|el_resto_del|lo_que_queda_de <unit>', { unitOffset: 0 }],
      ['el|la? <unit> actual|en_curso', { unitOffset: 0 }],
      ['el? proximo? fin_de_semana|finde', { unit: 'weekend', unitOffset: 0 }],
      [`el|la|este|esta? ${NEXT} <unit>`, { unitOffset: 1 }],
      [`el|la|este|esta? <unit> ${COMING}`, { unitOffset: 1 }],
      ['para|toda|todo la|el <unit>', { unitOffset: 0 }],
      ['la_otra_semana', { unit: 'week', unitOffset: 1 }],
      ['el|la? <unit> pasado|pasada|anterior', { unitOffset: -1 }],
      ['el|la? pasado|pasada <unit>', { unitOffset: -1 }],
    ],
    nearDay: [
      ['el_dia_de? hoy mismo?', { dayOffset: 0 }],
      ['^la|esta|cada el_dia_de? manana|mnn mismo?', { dayOffset: 1 }],
      ['pasado_manana|pasadomanana', { dayOffset: 2 }],
      ['el_dia_de? ayer', { dayOffset: -1 }],
      ['anteayer|antier|antes_de_ayer|antesdeayer', { dayOffset: -2 }],
      ['de? hoy en ocho|8 dias?', { dayOffset: 7 }],
      ['de? hoy en quince|15 dias?', { dayOffset: 14 }],
      'el|este? dia? <weekday>',
      [`el|este? ${NEXT} dia? <weekday>`, { direction: 'next' }],
      [`el|este? <weekday> ${COMING}`, { direction: 'next' }],
      ['el|este? pasado|ultimo <weekday>', { direction: 'previous' }],
      ['el|este? <weekday> pasado|anterior !manana', { direction: 'previous' }],
    ],
    yearSuffix: [',|-|/|de|del|del_ano|en? <year> !am|pm|horas', 'del <shortYear>'],
    monthReference: [
      'mes_de? <month> <yearSuffix>?',
      '<relativeUnit>',
      'mes',
      ['cada_mes|todos_los_meses', createInterval({ months: 1 })],
    ],
    nthWeekday: ['<weekOrdinal> <weekday>', ['ultimo <weekday>', { weekdayOrdinal: -1 }]],
    date: [
      '^la|las el|este? proximo? dia? <dayOfMonth> de|del_mes_de|dia_de|-|/? <month> <yearSuffix>?',
      '!mar <month> <dayOfMonth> <yearSuffix>?',
      'el? dia? <dayOfMonth> dia? de|del <monthReference>',
      'el dia? <dayNumber> del <monthNumber> <yearSuffix>?',
      'el? <nthWeekday> de|del <monthReference>',
      ['el? fin|final|finales|ultimo_dia de|del <monthReference>', { dayOfMonth: -1 }],
      ['el? principio|principios|primeros|inicio|inicios|comienzos de|del <monthReference>', { dayOfMonth: 1 }],
      ['el? final|finales|ultimo_dia de|del|de_la <unit>', { dayOfMonth: -1, unitOffset: 0 }],
      ['el dia? <numericDate>', STRONG],
      '<numericDate>',
      'el? proximo? dia <dayOfMonth>',
      ['el|del <dayOfMonth> !por', WEAK],
      ['el|la? dia_de? <holiday> <yearSuffix>?', WEAK],
      [`el|la? ${NEXT} <holiday>`, { direction: 'next' }],
      ['el|la? <holiday> pasado|pasada', { direction: 'previous' }],
    ],
    day: ['<nearDay>', '<date>'],
    dayPhrase: [
      '<day>',
      `el|este? ${NEXT}? <weekday> ,? <date>`,
      [`el|este? ${NEXT}? <weekday> <dayNumber> !y|en_punto|de_la|${MERIDIEMS}`, WEAK],
      '<relativeUnit>',
      'en|durante|este|el_mes_de|mes_de <month> <yearSuffix>?',
      [`el? ${NEXT} <month>`, { direction: 'next' }],
      ['<month> pasado', { direction: 'previous' }],
      '<month> <yearSuffix>',
      ['^a|con !mar <month>', WEAK],
      ['en|el_ano <year>', WEAK],
      [`del|desde_el dia? <dayOfMonth> ${UNTIL} <end:date>`, STRONG],
      [`del dia? <dayOfMonth> al <end:dayOfMonth>`, WEAK],
      `de|del|desde <day> al|hasta <end:day>`,
      'entre <day> y <end:day>',
    ],
    offsetPhrase: [
      [
        'en|dentro_de|de_aqui_a|de_aca_a|despues_de|al_cabo_de|tras|pasados|pasadas como|aproximadamente? <span> mas|a_partir_de_ahora|desde_ahora?',
        { spanRole: 'ahead' },
      ],
      ['<span> mas_tarde|a_partir_de_ahora|desde_ahora', { spanRole: 'ahead' }],
      ['<span> despues !de|del', { spanRole: 'ahead' }],
      ['hace <span>', { spanRole: 'before' }],
      ['<span> atras', { spanRole: 'before' }],
      ['en|dentro_de? <span> despues_de|despues_del|a_partir_de|a_partir_del|desde <day>', { spanRole: 'after' }],
      ['<span> antes de|del <day>', { spanRole: 'before' }],
      ['<span> despues de|del la|las? <anyTime>', { spanRole: 'after', evidence: 'weak' }],
      ['<span> antes de|del la|las? <anyTime>', { spanRole: 'before', evidence: 'weak' }],
      ['el dia despues|siguiente de|del|a|al <day>', { span: createSpan({ days: 1 }), spanRole: 'after' }],
      ['el dia antes|anterior de|del|a|al <day>', { span: createSpan({ days: 1 }), spanRole: 'before' }],
      ['los|las? proximos|proximas|siguientes <span>', { spanRole: 'nextWindow' }],
      ['los|las ultimos|ultimas <span>', { spanRole: 'pastWindow' }],
    ],
  };
}

function createRecurrenceRules(): RuleTable {
  return {
    listedWeekday: defineWeekdays(PLURAL_WEEKDAYS, weekday => ({ weekdays: [weekday] })),
    nextWeekday: [',|y|,_y|/? el|los? <listedWeekday>'],
    excludedWeekday: [
      ...defineWeekdays(PLURAL_WEEKDAYS, weekday => ({ excludedWeekdays: [weekday] })),
      ['fines_de_semana|fin_de_semana|findes', { excludedWeekdays: WEEKEND_WEEKDAYS }],
    ],
    lastWeekday: defineWeekdays(WEEKDAYS, lastWeekday => ({ lastWeekday })),
    pluralPeriod: [
      ['madrugadas', { period: 'dawn' }],
      ['mananas', { period: 'morning' }],
      ['tardes', { period: 'afternoon' }],
      ['noches', { period: 'night' }],
    ],
    repeatedDay: ['<period>', '<nthWeekday> de_mes|del_mes?', '<date>'],
    recurrence: [
      ['cada <repeatedDay>', { isRecurring: true }],
      ['todas_las|por_las|en_las|a_las <pluralPeriod>', { isRecurring: true }],
      'cada|los|todos_los|los_dias|todos_los_dias <listedWeekday>',
      ['el|este <weekdayList>', { isSingleWeek: true }],
      'cada|los|todos_los|los_dias? <weekdayList>',
      `de|desde_el? <weekday> ${UNTIL} el? <lastWeekday>`,
      [
        'todos? los? dias laborables|laborales|habiles|de_semana|de_diario|de_trabajo|entre_semana',
        { weekdays: WORKING_WEEKDAYS },
      ],
      ['entre_semana|entresemana|durante_la_semana|cada_dia_laborable|cada_dia_habil', { weekdays: WORKING_WEEKDAYS }],
      ['todos? los? fines_de_semana|findes|cada_fin_de_semana', { weekdays: WEEKEND_WEEKDAYS }],
      ['cada <span>', { spanRole: 'interval' }],
      ['cada minuto', createInterval({ seconds: 60 })],
      ['cada_hora|todas_las_horas', createInterval({ seconds: 3600 })],
      ['todos_los_dias|cada_dia|a_diario|diariamente|diaria|una_vez_al_dia de_la_semana?', createInterval({ days: 1 })],
      ['dos|2 veces al|por dia', createInterval({ seconds: 12 * 3600 })],
      ['tres|3 veces al|por dia', createInterval({ seconds: 8 * 3600 })],
      ['dia_por_medio|un_dia_si_y_otro_no|cada_tercer_dia', createInterval({ days: 2 })],
      [
        'cada_semana|todas_las_semanas|semanalmente|una_vez_a_la_semana|una_vez_por_semana',
        createInterval({ days: 7 }),
      ],
      ['cada dos|2 <weekday>', createInterval({ days: 14 })],
      ['cada_quincena|quincenalmente', createInterval({ days: 15 })],
      ['cada_mes|todos_los_meses|mensualmente|una_vez_al_mes', createInterval({ months: 1 })],
      ['cada_ano|todos_los_anos|anualmente|una_vez_al_ano', createInterval({ months: 12 })],
    ],
    exception: [
      'excepto|menos|salvo el|los? <excludedWeekday>',
      'excepto|menos|salvo el|los? <excludedWeekday> y el|los? <excludedWeekday>',
    ],
  };
}

function createRuleTable(): RuleTable {
  return {
    ...SHARED_RULES,
    ...createTimeRules(),
    ...createDayRules(),
    ...createRecurrenceRules(),
    phrase: [
      '<recurrence> <exception>?',
      ['<exception>', { isRecurring: true }],
      '<middayPhrase>',
      '<timePhrase>',
      '<periodPhrase>',
      '<dayPhrase>',
      '<offsetPhrase>',
      ['la <period>', WEAK],
      ['<nearDay> !manana <period>', STRONG],
      ['^de|desde ahora|ahorita mismo?', NOW],
    ],
    preposition: [
      'a|al|de|del|en|para|por|desde|hacia|antes_de|antes_del|a_partir_de|a_partir_del|alrededor_de|alrededor_del',
    ],
    connector: ['<preposition>', ',|-|(|)|sobre|empezando', '+t|.'],
  };
}

export const spanishRules: LanguageRules = {
  createRuleTable,
  boundaryPattern: BOUNDARY_PATTERN,
  functionWords: 'un el la los las este esta todos todas a al de del en para por sobre',
};
