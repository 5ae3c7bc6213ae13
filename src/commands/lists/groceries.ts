import type { Language } from '../../../contracts/language';

/** Goods that make "we're out of…" a request for the shopping list, unlike time or patience. */
export const GROCERIES: Record<Language, string> = {
  en: `apples|avocados|bacon|bags|bananas|batteries|beans|beef|beer|berries|bleach|bread|bulbs|butter|carrots|cereal
    |cheese|chicken|chips|chocolate|coffee|conditioner|cookies|crackers|cream|deodorant|detergent|diapers|eggs|filters
    |fish|flour|foil|(cat|dog|baby) food|fruit|garlic|grapes|ham|honey|jam|juice|ketchup|lemons|lettuce|litter|mayo
    |meat|milk|mustard|napkins|noodles|nuts|oats|oil|onions|oranges|paper|pasta|pepper|potatoes|razors|rice|salt|sauce
    |shampoo|snacks|soap|soda|soup|spinach|sponges|sugar|syrup|tea|tissues|tomatoes|toothpaste|tortillas|towels|tuna
    |vegetables|vinegar|wine|wipes|yogurt`,
  es: `aceite|aceitunas|agua mineral|aguacates|ajo|ajos|arroz|atún|avena|azúcar|bolsas|bombillas|cacao|café|carne
    |cebolla|cebollas|cereales|cerveza|cervezas|champú|chocolate|desodorante|detergente|fideos|frijoles|fruta|galletas
    |garbanzos|gel|harina|huevos|jabón|jamón|jugo|kétchup|lavavajillas|leche|lechuga|lejía|lentejas|limones
    |mantequilla|manzanas|mayonesa|mermelada|miel|naranjas|pan|pañales|papas|papel|pasta|patatas|pescado|pienso|pilas
    |pimienta|plátanos|pollo|queso|refrescos|sal|salsa|servilletas|suavizante|toallitas|tomate|tomates|tortillas
    |verdura|verduras|vinagre|vino|yerba|yogur|yogures|zanahorias|zumo`,
};

/** Two goods that name one product, such as "chicken soup" or "paper towels". */
const COMPOUND_PATTERN =
  / (?:bags|chips|cookies|crackers|filters|flour|juice|mustard|napkins|noodles|oil|sauce|snacks|soup|syrup|towels|vinegar|wipes)$|^(?:chocolate|cream|garlic|honey) |^(?:coffee beans|rice (?:milk|paper|wine)|tuna fish)$/i;

/** Splits "milk eggs bread", which a recognizer writes without commas, between adjacent goods. */
export function splitGroceries(text: string, language: Language): string[] {
  const words = text.split(' ');
  if (words.length === 1) return words;
  const goods = GROCERIES[language].split(/\s*\|/);
  const items: string[] = [];
  words.forEach((word, index) => {
    const pair = [words[index - 1] ?? '', word];
    const isBoundary = pair.every(part => goods.includes(part.toLowerCase())) && !COMPOUND_PATTERN.test(pair.join(' '));
    items.push(index === 0 || isBoundary ? word : `${items.pop()} ${word}`);
  });
  return items;
}
