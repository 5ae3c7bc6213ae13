/** Words around the name of an alarm or timer that only qualify the request. */
const QUALIFIERS = [
  '(?:to|that(?: will)?|so(?: that)? it) (?:go(?:es)? off|(?:ring|sound|repeat)s?|wakes? me(?: up)?)',
  'so (?:that )?(?:i|we)\\b.*|as well|^set(?= so|$)|usual|like|roughly|exactly|approximately|starting',
  '(?:para )?que (?:suene|se repita|me despierte)|para (?:despertarme|levantarme)',
  'también|de siempre|exactamente|aproximadamente',
].join('|');
const EDGE_PATTERN = new RegExp(`^(?:(?:${QUALIFIERS})(?: |$))+|(?: (?:${QUALIFIERS}))+$`, 'i');
const PREPOSITION_PATTERN = /^(?:(?:for|para) (?:the |my |el |la )?|del )/i;
/** What is left of "a quick timer", "más o menos" and "a partir de ahora". */
const REMNANT_PATTERN = /^(?:by|quick|second|third|segund[oa]|tercer[oa]?|menos|partir|\d+:\d+)$/i;

export function cleanItemName(name: string | undefined): string | undefined {
  return name?.replace(EDGE_PATTERN, '').replace(PREPOSITION_PATTERN, '').replace(REMNANT_PATTERN, '') || undefined;
}
