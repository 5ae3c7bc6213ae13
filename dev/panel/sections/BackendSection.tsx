import { useEffect, useState, type ReactElement } from 'react';
import { faultSchema, type FaultMode, type Mail } from '../../backend/devContracts';
import { PanelSection, SelectControl } from '../controls';

const POLL_INTERVAL_MS = 2_000;

async function fetchDevResource<Resource>(name: string): Promise<Resource> {
  return (await (await fetch(`/api/dev/${name}`)).json()) as Resource;
}

export function BackendSection(): ReactElement {
  const [faultMode, setFaultMode] = useState<FaultMode>('none');
  const [mails, setMails] = useState<Mail[]>([]);

  useEffect(() => {
    void fetchDevResource<{ mode: FaultMode }>('fault').then(({ mode }) => setFaultMode(mode));
    const intervalId = setInterval(
      () => void fetchDevResource<Mail[]>('mail').then(setMails, () => setMails([])),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  function changeFaultMode(mode: FaultMode): void {
    setFaultMode(mode);
    void fetch('/api/dev/fault', {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ mode }),
    });
  }

  return (
    <PanelSection title={`Server and mail inbox (${mails.length})`} isOpen={mails.length > 0}>
      <SelectControl
        label="Fault (quota answers 429)"
        options={faultSchema.shape.mode.options}
        value={faultMode}
        onChange={changeFaultMode}
      />
      <pre>
        {mails.map(({ to, subject, text }) => `To: ${to}\n${subject}\n${text}`).join('\n\n') ||
          'Sign-in codes arrive here.'}
      </pre>
    </PanelSection>
  );
}
