import type { ExternalFile } from '../../fakes/viewer';

/** Shows the browser's file dialog. The file stays in the browser. */
export function chooseComputerFile(): Promise<ExternalFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const { name, size, type: mimeType } = file;
      resolve({ name, size, mimeType, content: async () => new Uint8Array(await file.arrayBuffer()) });
    };
    input.click();
  });
}
