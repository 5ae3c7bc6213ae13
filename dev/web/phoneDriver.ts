import type { BrowserContextOptions, Page } from '@playwright/test';
import type { FlatNamespace, TFunction } from 'i18next';
import type { Language } from '../../contracts/language';
import { i18n } from '../../src/i18n';
import { navigationRequested, type Route } from '../../src/store/navigation/routes';
import type { SetupName } from '../samples/setup';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  reducedMotion: 'reduce',
  timezoneId: 'Europe/Madrid',
} satisfies BrowserContextOptions;

export interface StartOptions {
  setup?: SetupName;
  language?: Language;
  /** Local time, as `YYYY-MM-DDTHH:mm:ss`. The clock keeps running from it. */
  now?: string;
}

/** Operates the browser phone for tests, screenshots and benchmarks. The page needs a `baseURL`. */
export class PhoneDriver {
  readonly page: Page;
  language: Language = 'en';

  constructor(page: Page) {
    this.page = page;
  }

  getTranslator<Namespace extends FlatNamespace>(namespace: Namespace): TFunction<Namespace> {
    return i18n.getFixedT(this.language, namespace);
  }

  /** Returns the text in the phone's language. */
  selectText(englishText: string, spanishText: string): string {
    return this.language === 'es' ? spanishText : englishText;
  }

  /** Erases the phone and starts the app. */
  async startApp({ setup = 'empty', language = this.language, now }: StartOptions = {}): Promise<void> {
    this.language = language;
    await this.page.goto(`/?${new URLSearchParams({ setup, language, ...(now && { now }) }).toString()}`);
    await this.page.getByTestId('window-home').waitFor();
  }

  /** Ends the process and starts it again on the same storage. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.page.getByTestId('window-home').waitFor();
  }

  async dispatchAction(action: { type: string }): Promise<void> {
    await this.page.evaluate(plainAction => void window.runtime.store.dispatch(plainAction), action);
  }

  async openRoute(route: Route): Promise<void> {
    await this.dispatchAction(navigationRequested(route));
  }

  async pressButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  /** Types `text` in the chat, sends it and waits until the reply is shown. */
  async submitText(text: string): Promise<void> {
    await this.openRoute({ name: 'Chat' });
    const input = this.page.getByTestId('chat-input-bar').getByRole('textbox');
    await input.fill(text);
    await input.press('Enter');
    await this.waitForReply();
  }

  /** Taps the orb or the microphone button, speaks `phrase` and waits until the reply is shown. */
  async speakPhrase(phrase: string): Promise<void> {
    if (!(await this.page.evaluate(() => window.phone.speechRecognizer.isListening.get()))) {
      await this.page.evaluate(() => window.phone.speechSynthesizer.stopSpeaking());
    }
    if (!(await this.page.evaluate(() => window.phone.speechRecognizer.isListening.get()))) {
      await this.pressButton(this.getTranslator('assistant')('orbLabel.idle'));
      await this.page.waitForFunction(() => window.phone.speechRecognizer.isListening.get());
    }
    await this.page.evaluate(text => window.phone.speechRecognizer.speakPhrase(text), phrase);
    await this.waitForReply();
  }

  async waitForReply(): Promise<void> {
    await this.page.waitForFunction(
      () => (window.runtime.store.getState() as { assistant: { phase: string } }).assistant.phase !== 'processing',
    );
  }

  async pressBack(): Promise<void> {
    await this.page.evaluate(() => window.phone.windows.pressBack());
  }

  async pressHome(): Promise<void> {
    await this.page.evaluate(() => window.phone.windows.pressHome());
  }

  /** Returns the details of the device calls named `name`. */
  listCalls(name: string): Promise<unknown[]> {
    return this.page.evaluate(
      callName =>
        window.phone.device.calls
          .get()
          .filter(call => call.name === callName)
          .map(call => call.detail),
      name,
    );
  }
}
