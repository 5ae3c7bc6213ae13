import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Plugin } from 'esbuild';

export const VIEWER_OUTPUT_DIRECTORY = 'build/viewer-assets/viewer';

const FINGERPRINT_PATH = `${VIEWER_OUTPUT_DIRECTORY}/fingerprint.txt`;
const POLICY_PATH = 'viewer/content-security-policy.txt';

/** Files and directories that the page loads by URL. */
const COPIED_PATHS = [
  POLICY_PATH,
  'viewer/index.html',
  'viewer/viewer.css',
  ...['Inter_400Regular.ttf', 'Inter_600SemiBold.ttf'].map(name => `android/app/src/main/assets/fonts/${name}`),
  ...['docx_parser_bg.wasm', 'pptx_parser_bg.wasm', 'xlsx_parser_bg.wasm', 'mathjax-stix2.js'].map(
    name => `node_modules/@silurus/ooxml/dist/${name}`,
  ),
  ...[
    'legacy/build/pdf.worker.min.mjs',
    'cmaps',
    'iccs',
    'standard_fonts',
    'wasm/jbig2.wasm',
    'wasm/openjpeg.wasm',
    'wasm/qcms_bg.wasm',
  ].map(name => `node_modules/pdfjs-dist/${name}`),
];

/** The policy that Android and the development server send with every response of the viewer. */
export function readContentSecurityPolicy(): string {
  return readFileSync(POLICY_PATH, 'utf8').trim();
}

function computeFingerprint(): string {
  const sourcePaths = ['viewer', 'contracts']
    .flatMap(directory =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(path => join(directory, path)),
    )
    .filter(path => /(?<!\.test)\.(?:ts|css|html|txt)$/.test(path));
  const hash = createHash('sha1');
  for (const path of [...sourcePaths, 'package-lock.json', 'scripts/viewerAssets.ts'])
    hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

/**
 * Writes one self-contained bundle for each of `entryPaths`, and for each module that viewer/ imports dynamically.
 * With esbuild's own splitting, an Office file needs 50 requests before parsing starts. Bundles share no module state.
 */
async function buildBundles(entryPaths: string[]): Promise<void> {
  const { build } = await import('esbuild');
  const pathsByName = new Map(entryPaths.map(path => [basename(path, '.ts'), path]));
  const dynamicImportPlugin: Plugin = {
    name: 'dynamic-imports',
    setup: plugin =>
      plugin.onResolve({ filter: /./ }, async ({ path, kind, importer, resolveDir }) => {
        if (kind !== 'dynamic-import' || importer.includes('node_modules')) return undefined;
        const name = `${path.startsWith('.') ? '' : 'library-'}${basename(path)}`;
        pathsByName.set(name, (await plugin.resolve(path, { kind: 'import-statement', resolveDir })).path);
        return { path: `./${name}.js`, external: true };
      }),
  };
  // The iteration also visits the entries that the plugin adds.
  for (const [name, path] of pathsByName) {
    await build({
      entryPoints: { [name]: path },
      outdir: VIEWER_OUTPUT_DIRECTORY,
      bundle: true,
      format: 'esm',
      logLevel: 'error',
      minify: true,
      plugins: [dynamicImportPlugin],
      target: 'chrome125',
    });
  }
}

/** Bundles the viewer page into `VIEWER_OUTPUT_DIRECTORY`, unless its inputs are unchanged. */
export async function buildViewerAssets(): Promise<void> {
  const fingerprint = computeFingerprint();
  if (existsSync(FINGERPRINT_PATH) && readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint) return;
  rmSync(VIEWER_OUTPUT_DIRECTORY, { recursive: true, force: true });
  await buildBundles(['viewer/main.ts', 'viewer/tables/tableWorker.ts']);
  for (const path of COPIED_PATHS) cpSync(path, join(VIEWER_OUTPUT_DIRECTORY, basename(path)), { recursive: true });
  writeFileSync(FINGERPRINT_PATH, fingerprint);
}
