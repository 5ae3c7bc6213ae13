import type { FrameLocator } from '@playwright/test';
import { STORAGE_ROOT } from '../fakes/files/fileTree';
import { createSampleBytes } from '../samples/documents';
import { createZip } from '../samples/documents/zip';
import type { PhoneDriver } from '../web/phoneDriver';
import type { Scenario } from './scenario';

export const AGREEMENT_PATH = 'Documents/Rental agreement - Maple Street.pdf';

const LONG_FILE_STEM = 'Contrato_de_arrendamiento_de_vivienda_2027-01-08_versión_definitiva (copia firmada) (2)';

const PATHS_BY_FORMAT = {
  pdf: AGREEMENT_PATH,
  docx: 'Documents/Work/KickoffMinutes.docx',
  xlsx: 'Documents/Budget_2027.xlsx',
  pptx: 'Documents/Work/Product Roadmap.pptx',
  odt: 'Documents/Carta de presentación.odt',
  ods: 'Documents/Horario de clases.ods',
  odp: 'Documents/Taller de huerto urbano.odp',
  epub: 'Books/The Secret Garden.epub',
  csv: 'Documents/Work/Mileage.csv',
  text: 'Documents/Packing list.txt',
  image: 'Pictures/Driver license.jpg',
  zip: 'Download/wedding-album.zip',
  audio: 'Music/Piano practice 12.mp3',
  video: 'Movies/Graduation ceremony.mp4',
};

export function getDocumentFrame({ page }: PhoneDriver): FrameLocator {
  return page.locator('iframe[title=Document]').last().contentFrame();
}

/** Opens a file of the sample phone and waits until it is shown. */
export async function openSampleFile(driver: PhoneDriver, relativePath: string): Promise<void> {
  await driver.openRoute({ name: 'Viewer', params: { path: `${STORAGE_ROOT}/${relativePath}` } });
  await driver.page.getByTestId('document-shown').waitFor();
}

export async function shareFile({ page }: PhoneDriver, name: string, content: Uint8Array | string): Promise<void> {
  await page.evaluate(file => window.phone.documents.shareFile(file), { name, content });
}

function createAgreementScenario(name: string, operateViewer: Scenario['prepareScreen']): Scenario {
  return {
    name: `viewer-${name}`,
    async prepareScreen(driver) {
      await openSampleFile(driver, AGREEMENT_PATH);
      await operateViewer(driver);
    },
  };
}

export const viewerScenarios: Scenario[] = [
  ...Object.entries(PATHS_BY_FORMAT).map(([format, path]): Scenario => ({
    name: `viewer-${format}`,
    prepareScreen: driver => openSampleFile(driver, path),
  })),
  createAgreementScenario('contents', driver => driver.pressButton(driver.getTranslator('viewer')('contents'))),
  createAgreementScenario('jump', driver => driver.page.getByTestId('position-indicator').click()),
  createAgreementScenario('find', async driver => {
    await driver.pressButton(driver.getTranslator('viewer')('find.label'));
    await driver.page.keyboard.insertText('landlord');
    await driver.page.getByTestId('find-status').filter({ hasText: '1' }).waitFor();
  }),
  createAgreementScenario('reading-view', driver => driver.pressButton(driver.getTranslator('viewer')('readingView'))),
  createAgreementScenario('text-size', async driver => {
    await driver.pressButton(driver.getTranslator('viewer')('readingView'));
    await driver.pressButton(driver.getTranslator('viewer')('textSize'));
  }),
  createAgreementScenario('read-aloud', async driver => {
    for (const key of ['readAloud', 'next', 'next', 'pause'] as const)
      await driver.pressButton(driver.getTranslator('viewer')(`speech.${key}`));
  }),
  createAgreementScenario('summary-consent', async driver => {
    const t = driver.getTranslator('viewer');
    await driver.pressButton(t('summary.summarize'));
    await driver.page.getByText(t('summary.consentTitle')).waitFor();
  }),
  createAgreementScenario('summary', async driver => {
    for (const key of ['summarize', 'send'] as const)
      await driver.pressButton(driver.getTranslator('viewer')(`summary.${key}`));
    await driver.page.getByText(driver.getTranslator('assistant')('card.inaccuracyNote')).waitFor();
  }),
  {
    name: 'viewer-password',
    async prepareScreen(driver) {
      await shareFile(driver, 'Payslip.pdf', await createSampleBytes('Payslip 1234.pdf', 0));
      await driver.page.getByLabel(driver.getTranslator('viewer')('password.label')).fill('4321');
      await driver.page.keyboard.press('Enter');
      await driver.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'viewer-menu',
    async prepareScreen(driver) {
      await shareFile(driver, `${LONG_FILE_STEM}.zip`, await createZip({ [`${LONG_FILE_STEM}.txt`]: 'Firmado' }));
      await driver.page.getByTestId('document-shown').waitFor();
      await driver.pressButton(driver.getTranslator('common')('moreOptions'));
    },
  },
  {
    name: 'viewer-oversized',
    async prepareScreen(driver) {
      await driver.page.evaluate(() => window.phone.documents.shareFile({ name: 'Concert.mp4', size: 200_000_000 }));
      await driver.page.getByText(driver.getTranslator('viewer')('failure.title')).waitFor();
    },
  },
  {
    name: 'viewer-damaged',
    async prepareScreen(driver) {
      await shareFile(driver, `${LONG_FILE_STEM}.docx`, 'PK\x03\x04');
      await driver.page.getByText(driver.getTranslator('viewer')('failure.title')).waitFor();
    },
  },
];
