import { useState, useSyncExternalStore, type ReactElement } from 'react';
import type { SectionProps } from './controls';
import { BackendSection } from './sections/BackendSection';
import { CallLogSection, PermissionsSection, PhoneSection } from './sections/DeviceSections';
import { VoiceSection } from './sections/VoiceSection';
import { CommunicationSection } from './sections/CommunicationSection';
import { ScheduleSection } from './sections/ScheduleSection';
import { LauncherSection } from './sections/LauncherSection';
import { ViewerSection } from './sections/ViewerSection';
import { ToolsSection } from './sections/ToolsSection';
import { StorageSection } from './sections/StorageSection';
import { WidgetsSection } from './sections/WidgetsSection';
import { PremiumSection } from './sections/PremiumSection';

const SECTIONS = [
  VoiceSection,
  PhoneSection,
  PermissionsSection,
  BackendSection,
  CommunicationSection,
  ScheduleSection,
  LauncherSection,
  ViewerSection,
  ToolsSection,
  StorageSection,
  WidgetsSection,
  PremiumSection,
  CallLogSection,
];
const phoneSizeQuery = matchMedia('(max-width: 719px)');

function subscribeToSizeChange(listener: () => void): () => void {
  phoneSizeQuery.addEventListener('change', listener);
  return () => phoneSizeQuery.removeEventListener('change', listener);
}

export function ControlPanel({ phone }: SectionProps): ReactElement {
  const isPhoneSized = useSyncExternalStore(subscribeToSizeChange, () => phoneSizeQuery.matches);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        className="panel-toggle"
        title="Phone controls"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      {(isOpen || !isPhoneSized) && (
        <div className="panel-sections">
          {SECTIONS.map((Section, index) => (
            <Section key={index} phone={phone} />
          ))}
        </div>
      )}
    </>
  );
}
