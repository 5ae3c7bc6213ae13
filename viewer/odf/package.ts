import { parseXml } from '../dom';
import { DocumentError } from '../errors';
import type { Archive } from '../formats/archive';
import { createStyleResolver, readProperties, type Properties, type StyleResolver } from './styles';
import { findChild } from './xml';

export interface OdfPackage {
  /** `office:text`, `office:spreadsheet`, `office:presentation` or `office:chart`. */
  body: Element;
  contentStyles: StyleResolver;
  masterStyles: StyleResolver;
  /** Returns the named master page, or else the default one, with its page layout. */
  getMasterPage: (name?: string | null) => { element?: Element; layout: Properties };
}

async function readPart(archive: Archive, path: string): Promise<Element | undefined> {
  return archive.getSize(path) > 0 ? parseXml(await archive.readText(path)).documentElement : undefined;
}

/** Returns a reader of the values in settings.xml. `sheetName` selects the view settings of one sheet. */
export async function readSettings(
  archive: Archive,
): Promise<(name: string, sheetName?: string) => string | undefined> {
  const settings = await readPart(archive, 'settings.xml').catch(() => undefined);
  return (name, sheetName) => {
    const selectors = [sheetName ?? [], name].flat().map(key => `[*|name="${CSS.escape(key)}"]`);
    return settings?.querySelector(selectors.join(' > '))?.textContent;
  };
}

/** `directory` is that of an embedded object, with its trailing slash. */
export async function readOdfPackage(archive: Archive, directory = ''): Promise<OdfPackage> {
  if (directory === '' && (await readPart(archive, 'META-INF/manifest.xml'))?.querySelector('encryption-data'))
    throw new DocumentError('encrypted', 'package is encrypted');
  const content = await readPart(archive, `${directory}content.xml`);
  const styles = await readPart(archive, `${directory}styles.xml`);
  const body = findChild(content, 'office:body')?.firstElementChild;
  if (!body) throw new Error('content.xml has no body');

  const masterPages = findChild(styles, 'office:master-styles');
  const createResolver = (part?: Element): StyleResolver =>
    createStyleResolver([
      findChild(styles, 'office:font-face-decls'),
      findChild(part, 'office:font-face-decls'),
      findChild(styles, 'office:styles'),
      findChild(part, 'office:automatic-styles'),
      masterPages,
    ]);
  const masterStyles = createResolver(styles);
  return {
    body,
    masterStyles,
    contentStyles: createResolver(content),
    getMasterPage(name) {
      const element =
        masterStyles.findDefinition('master-page', name ?? 'Standard') ?? findChild(masterPages, 'style:master-page');
      const pageLayout = masterStyles.findDefinition('page-layout', element?.getAttribute('style:page-layout-name'));
      return { element, layout: readProperties(findChild(pageLayout, 'style:page-layout-properties')) };
    },
  };
}
