import { settingsChanged } from '../../src/store/settings/slice';
import { SAMPLE_ARTICLES } from '../samples/article';
import type { PhoneDriver } from '../web/phoneDriver';
import type { Scenario } from './scenario';

export async function enableAccessibilityService({ page }: PhoneDriver): Promise<void> {
  await page.evaluate(() => window.phone.permissions.setStatus('accessibility', 'granted'));
}

export async function openAssistantOverArticle({ language, page }: PhoneDriver): Promise<void> {
  await page.evaluate(article => {
    window.phone.windows.openExternalScreen(article);
    window.phone.screenAccess.openAssistWindow();
  }, SAMPLE_ARTICLES[language]);
  await page.waitForFunction(() => window.phone.speechRecognizer.isListening.get());
}

function createChatScenario(name: string, ...requests: [englishText: string, spanishText: string][]): Scenario {
  return {
    name,
    async prepareScreen(driver) {
      for (const request of requests) await driver.submitText(driver.selectText(...request));
    },
  };
}

export const communicationScenarios: Scenario[] = [
  createChatScenario(
    'message-confirmation',
    ['Why is the sky blue?', '¿Por qué el cielo es azul?'],
    ['Text my sister I’m on my way', 'Dile a mi hermana que voy de camino'],
  ),
  createChatScenario('message-reading', ['Read my messages', 'Lee mis mensajes']),
  createChatScenario(
    'message-reply',
    ['Any messages from Laura?', '¿Tengo mensajes de Laura?'],
    ['Reply that I’ll bring it', 'Responde que yo la llevo'],
  ),
  {
    name: 'contact-picker',
    prepareScreen: driver => driver.speakPhrase(driver.selectText('Call Laura', 'Llama a Laura')),
  },
  createChatScenario(
    'memory-cards',
    ['My favorite color is green', 'Mi color favorito es el verde'],
    ['What’s my locker code?', '¿Cuál es mi código de la taquilla?'],
  ),
  {
    name: 'memory',
    async prepareScreen(driver) {
      await driver.openRoute({ name: 'Memory' });
      await driver.page.getByTestId('fact-row').first().waitFor();
    },
  },
  { name: 'memory-empty', setup: 'empty', prepareScreen: driver => driver.openRoute({ name: 'Memory' }) },
  {
    name: 'memory-editor',
    async prepareScreen(driver) {
      await driver.openRoute({ name: 'Memory' });
      await driver.page.getByText('2580').click();
    },
  },
  { name: 'accessibility-disclosure', prepareScreen: driver => driver.openRoute({ name: 'AccessibilityDisclosure' }) },
  {
    name: 'accessibility-enabled',
    async prepareScreen(driver) {
      await enableAccessibilityService(driver);
      await driver.openRoute({ name: 'AccessibilityDisclosure' });
    },
  },
  {
    name: 'accessibility-screen-reading',
    async prepareScreen(driver) {
      await enableAccessibilityService(driver);
      await driver.dispatchAction(settingsChanged({ readScreen: true }));
      await openAssistantOverArticle(driver);
      await driver.speakPhrase(driver.selectText('Read the screen', 'Lee la pantalla'));
    },
  },
];
