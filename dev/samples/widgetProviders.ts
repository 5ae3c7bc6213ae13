import type { ProviderExtent, WidgetProvider } from '../../src/services/widgets';

type LocalizedText = Record<'en' | 'es', string>;

export interface SampleProvider extends Pick<
  WidgetProvider,
  'component' | 'width' | 'height' | 'needsConfiguration' | 'isReconfigurable'
> {
  labels: LocalizedText;
  /** What the widget shows. */
  headlines: LocalizedText;
  color: string;
}

function createExtent(size: number, targetCellCount: number, isResizable = true): ProviderExtent {
  return { size, minSize: size / 2, maxSize: 0, targetCellCount, isResizable };
}

export const SAMPLE_PROVIDERS: SampleProvider[] = [
  {
    component: 'org.example.transit/org.example.transit.DeparturesWidget',
    labels: { en: 'Departures', es: 'Próximas salidas' },
    headlines: { en: 'Bus 27 in 4 min', es: 'Bus 27 en 4 min' },
    color: '#0B7A66',
    width: createExtent(250, 4),
    height: createExtent(50, 1),
    needsConfiguration: true,
    isReconfigurable: true,
  },
  {
    component: 'org.example.bank/org.example.bank.BalanceWidget',
    labels: { en: 'Balance', es: 'Saldo' },
    headlines: { en: '€1,284.50', es: '1284,50 €' },
    color: '#27408B',
    width: createExtent(110, 2),
    height: createExtent(50, 1),
    needsConfiguration: false,
    isReconfigurable: false,
  },
  {
    component: 'org.example.bank/org.example.bank.SpendingWidget',
    labels: { en: 'Spent this month', es: 'Gastos del mes' },
    headlines: { en: '€412.80', es: '412,80 €' },
    color: '#7A3FC4',
    width: createExtent(110, 2, false),
    height: createExtent(50, 1, false),
    needsConfiguration: false,
    isReconfigurable: false,
  },
];

/** Returns the widget's picture as a data URI. */
export function drawSampleWidget(sample: SampleProvider, languageCode: string, width: number, height: number): string {
  const language = languageCode === 'es' ? 'es' : 'en';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" fill="#FFF">
    <rect width="${width}" height="${height}" rx="22" fill="${sample.color}"/>
    <text x="16" y="${height / 2 - 8}" font-size="12">${sample.labels[language]}</text>
    <text x="16" y="${height / 2 + 17}" font-size="${Math.min(22, width / 9)}" font-weight="bold">${sample.headlines[language]}</text>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
