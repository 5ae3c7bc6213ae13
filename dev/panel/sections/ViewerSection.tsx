import { useMemo, useState, type ReactElement } from 'react';
import { getFileName } from '../../../src/domain/files/paths';
import type { ExternalFile } from '../../fakes/viewer';
import { createSampleFiles, loadSampleBytes } from '../../samples/files';
import { chooseComputerFile } from '../../views/viewer/chooseComputerFile';
import { PanelSection, SelectControl, type SectionProps } from '../controls';

const PROTECTED_FILE_NAME = 'Payslip (password 1234).pdf';

function listAttachments(now: number): ExternalFile[] {
  return [
    ...createSampleFiles(now).map(file => ({ ...file, name: getFileName(file.path) })),
    { name: PROTECTED_FILE_NAME, size: 52_000, content: () => loadSampleBytes(PROTECTED_FILE_NAME, now) },
    { name: 'Damaged.docx', content: 'PK\x03\x04' },
    { name: 'Oversized.mp4', size: 200_000_000 },
  ];
}

export function ViewerSection({ phone: { clock, documents } }: SectionProps): ReactElement {
  const attachments = useMemo(() => listAttachments(clock.getNow()), [clock]);
  const [selectedName, setSelectedName] = useState('KickoffMinutes.docx');
  const shareFile = (file?: ExternalFile | null): void => void (file && documents.shareFile(file));
  return (
    <PanelSection title="Share a file">
      <p>Sends a file to Nimbo, as a mail or messaging app would.</p>
      <SelectControl
        label="Sample"
        options={attachments.map(({ name }) => name)}
        value={selectedName}
        onChange={setSelectedName}
      />
      <button onClick={() => shareFile(attachments.find(({ name }) => name === selectedName))}>Share the sample</button>
      <button onClick={() => void chooseComputerFile().then(shareFile)}>Share a file from this computer…</button>
      <button onClick={() => documents.rendererCrashes.emit()}>Crash the viewer’s renderer</button>
    </PanelSection>
  );
}
