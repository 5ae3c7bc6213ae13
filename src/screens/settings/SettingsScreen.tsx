import type { ReactElement } from 'react';
import { useTranslator } from '../../components/hooks/useLocalization';
import { Screen } from '../../components/Screen';
import { HomeRoleBanner } from './components/HomeRoleBanner';
import { InformationSection } from './sections/InformationSection';
import { AccountSection } from './sections/AccountSection';
import { AppearanceSection } from './sections/AppearanceSection';
import { AppsSection } from './sections/AppsSection';
import { AssistantSection } from './sections/AssistantSection';
import { BatterySection } from './sections/BatterySection';
import { ActivitySection } from './sections/ActivitySection';

export function SettingsScreen(): ReactElement {
  const t = useTranslator('settings');
  return (
    <Screen isScrollable title={t('title')}>
      <HomeRoleBanner />
      <AssistantSection />
      <AppearanceSection />
      <BatterySection />
      <AccountSection />
      <ActivitySection />
      <AppsSection />
      <InformationSection />
    </Screen>
  );
}
