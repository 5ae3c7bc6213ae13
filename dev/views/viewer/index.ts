import type { ViewerServices } from '../../../src/services/viewer';
import type { FakePhone } from '../../fakes';
import { chooseComputerFile } from './chooseComputerFile';
import { createDocumentFrame } from './DocumentFrame';

export function createViewerViews(phone: FakePhone): Omit<ViewerServices, keyof FakePhone> {
  phone.documents.fileChooser.set(chooseComputerFile);
  return { DocumentView: createDocumentFrame(phone) };
}
