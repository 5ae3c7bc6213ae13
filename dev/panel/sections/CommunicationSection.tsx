import { useState, type ReactElement } from 'react';
import { SMS_PACKAGE_NAME } from '../../fakes/communication/notificationListener';
import { SAMPLE_ARTICLES } from '../../samples/article';
import { useFakeState } from '../../web/useFakeState';
import { PanelSection, SelectControl, TextControl, ToggleControl, type SectionProps } from '../controls';

const PACKAGE_NAMES = [SMS_PACKAGE_NAME, 'com.whatsapp', 'org.telegram.messenger', 'org.thoughtcrime.securesms'];

export function CommunicationSection({ phone }: SectionProps): ReactElement {
  const { contacts, notificationListener, permissions, screenAccess, system, windows } = phone;
  const senders = useFakeState(contacts.addressBook).map(contact => contact.name);
  const [sender, setSender] = useState(senders[0] ?? 'Unknown sender');
  const [packageName, setPackageName] = useState(SMS_PACKAGE_NAME);

  function clearNotifications(): void {
    notificationListener.threads.set([]);
    notificationListener.otherNotifications.set([]);
  }

  function openAssistantOverArticle(): void {
    windows.openExternalScreen(SAMPLE_ARTICLES[system.getLocale().languageCode === 'es' ? 'es' : 'en']);
    screenAccess.openAssistWindow();
  }

  return (
    <PanelSection title="Messages and screen reading">
      <SelectControl label="Sender" options={[...new Set(senders)]} value={sender} onChange={setSender} />
      <SelectControl label="App" options={PACKAGE_NAMES} value={packageName} onChange={setPackageName} />
      <TextControl
        placeholder="Incoming message"
        submitLabel="Receive"
        onSubmit={text => notificationListener.receiveMessage({ sender, packageName, text })}
      />
      <button onClick={clearNotifications}>Clear notifications</button>
      <ToggleControl
        label="Accessibility service"
        value={useFakeState(permissions.statuses).accessibility === 'granted'}
        onChange={isOn => permissions.setStatus('accessibility', isOn ? 'granted' : 'denied')}
      />
      <button onClick={openAssistantOverArticle}>Open an article and press the accessibility button</button>
    </PanelSection>
  );
}
