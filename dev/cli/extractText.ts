import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { DocumentFailure } from '../../contracts/viewer';
import { launchViewerBrowser, startViewerServer, ViewerDriver } from '../web/viewerDriver';
import { buildViewerAssets } from '../web/viewerRoutes';
import { getErrorMessage, runMain } from './runMain';

const USAGE = 'usage: npm run extract-text -- [--json] [--password TEXT] FILE...';

const FAILURE_DESCRIPTIONS = new Map(
  Object.entries({
    corrupt: 'the file is damaged or incomplete',
    empty: 'the file is empty',
    encrypted: 'the file uses an unsupported kind of encryption',
    expandsTooLarge: 'the archive expands to more than 500 MB',
    tooLarge: 'the file is larger than 100 MB',
    unsupported: 'the file format is not supported',
  } satisfies Record<DocumentFailure, string>),
);

/** Returns the text of a document, or the entry paths of a ZIP file. */
async function extractText(driver: ViewerDriver, path: string, password?: string): Promise<string> {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) throw new Error('no such file');
  await driver.openFile(path);
  while (true) {
    const message = await driver.takeMessage('opened', 'archiveListed', 'passwordRequired');
    if (message.type === 'opened') return driver.readText();
    if (message.type === 'archiveListed') return message.entries.map(entry => entry.path).join('\n');
    if (password === undefined) throw new Error('the file needs a password; pass --password');
    if (message.isRetry) throw new Error('the password is incorrect');
    await driver.postMessage({ type: 'submitPassword', password });
  }
}

runMain(async () => {
  const { values, positionals: files } = parseArgs({
    options: { json: { type: 'boolean' }, password: { type: 'string' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error(USAGE);
  const [browser, server] = await Promise.all([launchViewerBrowser(), startViewerServer(), buildViewerAssets()]);
  const context = await browser.newContext({ viewport: { width: 390, height: 700 } });
  for (const file of files) {
    const driver = await ViewerDriver.attachTo(await context.newPage(), server);
    try {
      // npm runs scripts in the project's root and keeps the caller's directory in INIT_CWD.
      const text = await extractText(driver, resolve(process.env.INIT_CWD ?? '', file), values.password);
      console.log(
        values.json ? JSON.stringify({ file, text }) : files.length > 1 ? `==> ${file} <==\n${text}\n` : text,
      );
    } catch (exception) {
      const error = FAILURE_DESCRIPTIONS.get(getErrorMessage(exception)) ?? getErrorMessage(exception);
      if (values.json) console.log(JSON.stringify({ file, error }));
      else console.error(`${file}: ${error}`);
      process.exitCode = 1;
    }
    await driver.page.close();
  }
  await browser.close();
  server.stop();
});
