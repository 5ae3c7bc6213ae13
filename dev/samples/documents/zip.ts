import JSZip from 'jszip';

export function escapeXml(text: string): string {
  return text.replace(/[<>&"]/g, character => `&#${character.charCodeAt(0)};`);
}

export function createZip(contentsByPath: Record<string, string | Uint8Array>): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath)) {
    const isCompressed = typeof content === 'string' && path !== 'mimetype';
    zip.file(path, content, { compression: isCompressed ? 'DEFLATE' : 'STORE', createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array' });
}
