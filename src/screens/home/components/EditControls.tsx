import Blocks from 'lucide-react-native/icons/blocks';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Image from 'lucide-react-native/icons/image';
import Orbit from 'lucide-react-native/icons/orbit';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconButton } from '../../../components/Button';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { IconBadge } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { HomeGeometry } from '../../../domain/layout/geometry';
import { MAIN_PAGE, MAX_PAGE_COUNT } from '../../../domain/layout/schemas';
import { deleteHomePage } from '../../../store/layout/sagas';
import { pageInserted, selectHomeLayout } from '../../../store/layout/slice';
import { GridSheet } from '../../settings/components/GridSheet';
import { HomeModeSheet } from '../../settings/components/HomeModeSheet';
import { getFrameStyle } from '../frameStyle';
import type { HomeNavigation } from '../hooks/useHomeNavigation';

export const EDIT_BAR_HEIGHT = 56;

interface EditControlsProps {
  geometry: HomeGeometry;
  navigation: HomeNavigation;
}

function PageBar({ geometry, navigation: { page, controls } }: EditControlsProps): ReactElement {
  const t = useTranslator('home');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const { runSaga } = useRuntime();
  const { pageCount } = useSelector(selectHomeLayout);

  function addPage(): void {
    dispatch(pageInserted({ page: pageCount, items: [] }));
    controls.showPage(pageCount);
  }

  function deletePage(): void {
    runSaga(deleteHomePage, page);
    controls.showPage(page - 1);
  }

  return (
    <View
      className="absolute inset-x-4 flex-row items-center gap-2"
      style={{ top: geometry.topInset, height: EDIT_BAR_HEIGHT }}
    >
      <Text role="heading" variant="header" numberOfLines={1} className="flex-1 pl-2">
        {page === MAIN_PAGE ? t('mainPage') : t('pageName', { number: page + 1 })}
      </Text>
      {page !== MAIN_PAGE && (
        <IconButton icon={Trash} size={20} variant="secondary" label={t('edit.deletePage')} onPress={deletePage} />
      )}
      <IconButton
        icon={Plus}
        variant="secondary"
        label={t('edit.addPage')}
        isDisabled={pageCount >= MAX_PAGE_COUNT}
        onPress={addPage}
      />
      <Button label={tCommon('done')} onPress={() => controls.setEditing(false)} />
    </View>
  );
}

export function EditControls(props: EditControlsProps): ReactElement {
  const t = useTranslator('home');
  const navigation = useAppNavigation();
  const [sheetName, setSheetName] = useState<'grid' | 'mode' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const buttons = [
    ['widgets', Blocks, 'violet', () => navigation.navigate('WidgetPicker', { pageIndex: props.navigation.page })],
    ['background', Image, 'teal', () => navigation.navigate('Backgrounds')],
    ['mode', Orbit, 'primary', () => setSheetName('mode')],
    ['grid', Grid3x3, 'warning', () => setSheetName('grid')],
    ['settings', Settings, 'graphite', () => navigation.navigate('Settings')],
  ] as const;
  return (
    <>
      <PageBar {...props} />
      <View
        testID="edit-toolbar"
        className="flex-row rounded-[28px] border border-separator bg-card px-1.5"
        style={getFrameStyle(props.geometry.dockFrame)}
      >
        {buttons.map(([name, icon, color, onPress]) => (
          <Pressable
            key={name}
            role="button"
            onPress={onPress}
            className="shrink grow items-center justify-center gap-1 active:opacity-60"
          >
            <IconBadge icon={icon} color={color} size={34} />
            <Text
              variant="caption"
              weight="medium"
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              className="min-w-12 text-center"
            >
              {t(`edit.${name}`)}
            </Text>
          </Pressable>
        ))}
      </View>
      {sheetName === 'grid' && <GridSheet onClose={closeSheet} />}
      {sheetName === 'mode' && <HomeModeSheet onClose={closeSheet} />}
    </>
  );
}
