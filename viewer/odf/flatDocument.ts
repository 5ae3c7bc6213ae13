import JSZip from 'jszip';
import { parseXml } from '../dom';
import { decodeText } from '../text/decodeText';
import { findChild } from './xml';

const XLINK_NAMESPACE = 'http://www.w3.org/1999/xlink';

/** Replaces the inline `content` of a picture or an object with a reference to `path`. */
function replaceWithReference(content: Element, path: string): void {
  content.parentElement?.setAttributeNS(XLINK_NAMESPACE, 'xlink:href', path);
  content.remove();
}

function addParts(zip: JSZip, root: Element, directory: string): void {
  const serializer = new XMLSerializer();
  zip.file(`${directory}content.xml`, serializer.serializeToString(root));
  findChild(root, 'office:body')?.remove();
  const definitions = serializer.serializeToString(root);
  zip.file(`${directory}styles.xml`, definitions).file(`${directory}settings.xml`, definitions);
}

/** Converts a flat OpenDocument file (FODT, FODS, FODP or FODG) to the package that the renderers read. */
export async function packageFlatDocument(bytes: Uint8Array): Promise<Uint8Array<ArrayBuffer>> {
  const root = parseXml(decodeText(bytes)).documentElement;
  const zip = new JSZip().file('mimetype', root.getAttribute('office:mimetype') ?? '');
  // SheetJS, which reads large spreadsheets, recognizes a package by its manifest.
  zip.file('META-INF/manifest.xml', '<manifest/>');
  root.querySelectorAll('binary-data').forEach((picture, index) => {
    zip.file(`Pictures/${index}`, picture.textContent, { base64: true });
    replaceWithReference(picture, `Pictures/${index}`);
  });
  root.querySelectorAll('object > document, object > math').forEach((object, index) => {
    replaceWithReference(object, `Objects/${index}`);
    addParts(zip, object, `Objects/${index}/`);
  });
  addParts(zip, root, '');
  return new Uint8Array(await zip.generateAsync({ type: 'arraybuffer' }));
}
