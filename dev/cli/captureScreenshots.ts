import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { z } from 'zod';
import { LANGUAGES, languageSchema } from '../../contracts/language';
import { SCENARIOS } from '../screenshots';
import { showScenario } from '../screenshots/scenario';
import { buildWebApp } from '../web/build';
import { getChromiumLaunchOptions } from '../web/chromium';
import { PHONE_CONTEXT_OPTIONS, PhoneDriver } from '../web/phoneDriver';
import { startStack } from '../web/stack';
import { getErrorMessage, runMain } from './runMain';

const THEMES = ['dark', 'light'] as const;
const PAINT_DELAY_MS = 350;
const ACTION_TIMEOUT_MS = 20_000;

const optionsSchema = z.object({
  filter: z.string().default(''),
  language: languageSchema.optional(),
  output: z.string().default('build/screenshots'),
  scale: z.coerce.number().positive().default(1),
  size: z
    .string()
    .regex(/^\d+x\d+$/, 'expected WIDTHxHEIGHT')
    .default('390x844'),
  theme: z.enum(THEMES).optional(),
});

runMain(async () => {
  const { values } = parseArgs({
    options: Object.fromEntries(Object.keys(optionsSchema.shape).map(name => [name, { type: 'string' }])),
  });
  const options = optionsSchema.parse(values);
  const [width, height] = options.size.split('x').map(Number) as [number, number];
  await buildWebApp('development');
  const stack = await startStack('development', null);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: stack.url,
    viewport: { width, height },
    deviceScaleFactor: options.scale,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => console.error(error));
  page.on('console', message => message.type() === 'error' && console.error(message.text()));
  const driver = new PhoneDriver(page);

  for (const scenario of SCENARIOS.filter(({ name }) => new RegExp(options.filter).test(name))) {
    for (const language of options.language ? [options.language] : LANGUAGES) {
      driver.language = language;
      await showScenario(driver, scenario).catch((error: unknown) => {
        console.error(`scenario ${scenario.name} (${language}) failed: ${getErrorMessage(error)}`);
        process.exitCode = 1;
      });
      for (const colorScheme of options.theme ? [options.theme] : THEMES) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(PAINT_DELAY_MS);
        await page.screenshot({
          path: `${options.output}/${options.size}/${scenario.name}.${language}.${colorScheme}.png`,
        });
      }
    }
  }
  await browser.close();
  await stack.stop();
  console.log(`Screenshots are in ${options.output}/${options.size}`);
});
