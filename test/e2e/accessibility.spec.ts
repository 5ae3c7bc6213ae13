import AxeBuilder from '@axe-core/playwright';
import { SCENARIOS } from '../../dev/screenshots';
import { showScenario } from '../../dev/screenshots/scenario';
import { PHONE_CONTEXT_OPTIONS } from '../../dev/web/phoneDriver';
import { test as base, expect } from './fixtures';

// One page per worker keeps the compiled bundle and WebAssembly cached. Each scenario still erases the phone.
const test = base.extend({
  sharedPage: [
    async ({ browser, stack }, use) => {
      const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, baseURL: stack.url });
      await use(await context.newPage());
      await context.close();
    },
    { scope: 'worker' },
  ],
  async page({ sharedPage }, use) {
    await sharedPage.emulateMedia({ colorScheme: 'light' });
    await use(sharedPage);
    await sharedPage.mouse.up();
    await sharedPage.unrouteAll();
    sharedPage.removeAllListeners('console').removeAllListeners('pageerror');
  },
});

test.describe.configure({ mode: 'parallel' });

async function listSeriousViolations(scan) {
  // Legacy mode scans within the page, without opening a second one for each scan.
  const { violations } = await scan.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
}

for (const [index, scenario] of SCENARIOS.entries()) {
  test(`${scenario.name} has no serious violation @accessibility`, async ({ driver, page }) => {
    driver.language = index % 2 === 0 ? 'en' : 'es';
    await showScenario(driver, scenario);
    expect(await listSeriousViolations(new AxeBuilder({ page }))).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    expect(await listSeriousViolations(new AxeBuilder({ page }).withRules('color-contrast'))).toEqual([]);
  });
}
