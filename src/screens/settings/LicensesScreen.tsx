import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useServiceQuery } from '../../components/hooks/useServiceQuery';
import { ListRow } from '../../components/List';
import { Sheet } from '../../components/overlays/Sheet';
import { Screen } from '../../components/Screen';
import { ErrorState, LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import type { Services } from '../../services';
import type { LicenseNotices } from '../../services/launcher';

function readLicenses({ licenses }: Services): Promise<LicenseNotices> {
  return licenses.readLicenses();
}

function LicenseList(): ReactElement {
  const { data: notices, hasFailed, retryQuery } = useServiceQuery(readLicenses);
  const [openPackage, setOpenPackage] = useState<LicenseNotices['packages'][number] | null>(null);
  if (hasFailed) return <ErrorState onRetry={retryQuery} />;
  if (!notices) return <LoadingState />;
  return (
    <>
      <FlashList
        data={notices.packages}
        contentContainerStyle={{ padding: 16 }}
        renderItem={({ item, index }) => (
          <View
            className={`border-separator bg-card ${index === 0 ? 'rounded-t-card' : 'border-t'} ${index === notices.packages.length - 1 ? 'rounded-b-card' : ''}`}
          >
            <ListRow title={item.name} subtitle={item.license} onPress={() => setOpenPackage(item)} />
          </View>
        )}
      />
      {openPackage && (
        <Sheet title={openPackage.name} onClose={() => setOpenPackage(null)}>
          <Text selectable variant="footnote" className="px-1">
            {notices.texts[openPackage.textIndex]}
          </Text>
        </Sheet>
      )}
    </>
  );
}

export function LicensesScreen(): ReactElement {
  const t = useTranslator('settings');
  return (
    <Screen title={t('licenses')}>
      <LicenseList />
    </Screen>
  );
}
