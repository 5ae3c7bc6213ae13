import type { PhoneDriver } from '../web/phoneDriver';
import type { Scenario } from './scenario';

type Request = [englishText: string, spanishText: string];

const DISCOUNT_REQUEST: Request = ['What’s 20% off 59.99?', '59,99 con un 20 % de descuento'];
const OPEN_QUESTION: Request = ['Why is the sky blue?', '¿Por qué el cielo es azul?'];

async function submitRequests(driver: PhoneDriver, requests: Request[]): Promise<void> {
  for (const request of requests) await driver.submitText(driver.selectText(...request));
}

export const assistantScenarios: Scenario[] = [
  {
    name: 'voice-listening',
    async prepareScreen(driver) {
      await driver.pressButton(driver.getTranslator('assistant')('orbLabel.idle'));
      await driver.page.getByTestId('live-transcript').waitFor();
      await driver.page.evaluate(
        text => window.phone.speechRecognizer.emitPartialTranscript(text),
        driver.selectText('remind me tomorrow at 9 about the dent', 'recuérdame mañana a las 9 lo del dentis'),
      );
    },
  },
  { name: 'voice-answer', prepareScreen: driver => driver.speakPhrase(driver.selectText(...DISCOUNT_REQUEST)) },
  {
    name: 'voice-microphone-denied',
    async prepareScreen(driver) {
      await driver.page.evaluate(() => window.phone.permissions.setStatus('microphone', 'denied'));
      await driver.pressButton(driver.getTranslator('assistant')('orbLabel.idle'));
      await driver.page.getByTestId('card-error').waitFor();
    },
  },
  { name: 'chat-empty', prepareScreen: driver => driver.openRoute({ name: 'Chat' }) },
  {
    name: 'chat-math-and-files',
    prepareScreen: driver => submitRequests(driver, [DISCOUNT_REQUEST, ['Open the budget', 'Abre el presupuesto']]),
  },
  {
    name: 'chat-units-clock-dice',
    prepareScreen: driver =>
      submitRequests(driver, [
        ['26 miles in km', '26 millas en km'],
        ['What time is it in Tokyo?', '¿Qué hora es en Tokio?'],
        ['Roll two dice', 'Tira dos dados'],
      ]),
  },
  {
    name: 'chat-cloud',
    async prepareScreen(driver) {
      await submitRequests(driver, [OPEN_QUESTION]);
      await driver.page.evaluate(() => window.phone.network.isOnline.set(false));
      await submitRequests(driver, [['And why are sunsets red?', '¿Y por qué los atardeceres son rojos?']]);
    },
  },
  { name: 'help', prepareScreen: driver => driver.openRoute({ name: 'Help' }) },
  {
    name: 'conversations',
    async prepareScreen(driver) {
      for (const request of [OPEN_QUESTION, DISCOUNT_REQUEST, ['Flip a coin', 'Lanza una moneda'] as Request]) {
        await submitRequests(driver, [request]);
        await driver.pressButton(driver.getTranslator('assistant')('newConversation'));
      }
      await driver.openRoute({ name: 'Conversations' });
      await driver.page.getByTestId('conversation-row').nth(2).getByRole('button').last().click();
      await driver.pressButton(driver.getTranslator('conversations')('pin'));
    },
  },
];
