import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAssistantEntry } from '../../../components/hooks/useAssistantEntry';
import { AppTile } from '../../../components/launcher/AppTile';
import { OrbButton } from '../../../components/orb/Orb';
import { OrbitRing } from '../../../components/orb/OrbitRing';
import { selectMostUsedApps } from '../../../store/appUsage/slice';
import { selectVisibleApps } from '../../../store/drawer/slice';
import { getFrameStyle } from '../frameStyle';
import { CenteredClock } from './Clock';
import { DrawerButton, KeyboardButton } from './ModeButtons';
import type { ModeProps } from './modeProps';

const SATELLITE_COUNT = 8;
const MIN_RING_WIDTH = 236;

/** Unused apps fill the ring. The order is by id, so that an app keeps its neighbors when its rank changes. */
const selectOrbitApps = createSelector([selectMostUsedApps, selectVisibleApps], (mostUsedApps, apps) =>
  [...new Set([...mostUsedApps, ...apps.filter(app => app.profile === 'personal')])]
    .slice(0, SATELLITE_COUNT)
    .sort((first, second) => (first.id < second.id ? -1 : 1)),
);

export function OrbitMode({
  geometry: { clockFrame, assistantFrame },
  isPaused,
  onOpenDrawer,
}: ModeProps): ReactElement {
  const { openVoice } = useAssistantEntry();
  const apps = useSelector(selectOrbitApps);
  const ringHeight = Math.min(assistantFrame.height - 10, assistantFrame.width - 64);
  const satelliteSize = ringHeight < 280 ? 48 : 62;
  return (
    <>
      <CenteredClock frame={clockFrame} />
      <View testID="orbit" className="items-center justify-center" style={getFrameStyle(assistantFrame)}>
        <OrbitRing
          width={Math.max(ringHeight, MIN_RING_WIDTH)}
          height={ringHeight}
          satelliteSize={satelliteSize}
          isPaused={isPaused}
        >
          {apps.map(({ id, label }) => (
            <AppTile key={id} appId={id} label={label} variant="icon" iconSize={Math.round(satelliteSize * 0.81)} />
          ))}
        </OrbitRing>
        <OrbButton size={Math.round(ringHeight * 0.38)} isPaused={isPaused} onPress={openVoice} />
        <View className="absolute bottom-1 left-4">
          <DrawerButton onPress={onOpenDrawer} />
        </View>
        <View className="absolute bottom-1 right-4">
          <KeyboardButton />
        </View>
      </View>
    </>
  );
}
