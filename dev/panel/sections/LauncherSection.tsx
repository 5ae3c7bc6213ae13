import type { ReactElement } from 'react';
import { createInstalledApp } from '../../fakes/apps';
import { getSampleAppId } from '../../samples/apps';
import { useFakeState } from '../../web/useFakeState';
import { PanelSection, SelectControl, TextControl, ToggleControl, type SectionProps } from '../controls';

const SD_CARD_APP = createInstalledApp('org.example.music', 'Music');

export function LauncherSection({ phone: { apps, homeRole, shortcuts } }: SectionProps): ReactElement {
  const installedApps = useFakeState(apps.installedApps);
  const internalApps = installedApps.filter(app => app.id !== SD_CARD_APP.id);
  return (
    <PanelSection title="Home app and apps">
      <ToggleControl
        label="Nimbo is the home app"
        value={useFakeState(homeRole.isHeld)}
        onChange={homeRole.isHeld.set}
      />
      <SelectControl
        label="Answer in the home app chooser"
        value={useFakeState(homeRole.chooserAnswer)}
        options={['accept', 'decline', 'blocked']}
        onChange={homeRole.chooserAnswer.set}
      />
      <ToggleControl
        label="SD card with the Music app is mounted"
        value={internalApps.length < installedApps.length}
        onChange={isMounted => apps.installedApps.set(isMounted ? [...internalApps, SD_CARD_APP] : internalApps)}
      />
      <TextControl
        placeholder="App name"
        submitLabel="Install"
        onSubmit={label =>
          apps.installedApps.set([
            ...installedApps,
            { ...createInstalledApp(`org.example.app${Date.now()}`, label), iconUri: '' },
          ])
        }
      />
      <TextControl
        placeholder="Website name"
        submitLabel="Pin shortcut"
        onSubmit={label =>
          shortcuts.acceptPinRequest({
            appId: getSampleAppId('org.example.browser'),
            shortcutId: label,
            label,
            iconUri: '/shortcut-icons/house.svg',
          })
        }
      />
    </PanelSection>
  );
}
