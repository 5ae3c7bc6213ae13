import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { HOME_MODES } from '../../../domain/layout/schemas';
import { appearanceChanged, selectHomeMode } from '../../../store/layout/slice';
import { ModePreview } from './ModePreview';
import type { SettingSheetProps } from './SheetRow';

const PREVIEW_WIDTH = 90;

export function HomeModeSheet({ onClose }: SettingSheetProps): ReactElement {
  const t = useTranslator('settings');
  const dispatch = useDispatch();
  const currentMode = useSelector(selectHomeMode);
  return (
    <Sheet title={t('homeMode.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('homeMode.title')} className="flex-row flex-wrap justify-center gap-y-3">
        {HOME_MODES.map(mode => {
          const isSelected = mode === currentMode;
          return (
            <Pressable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`homeMode.name.${mode}`)}
              onPress={() => dispatch(appearanceChanged({ mode }))}
              className="w-[33%] items-center gap-1 active:opacity-70"
            >
              <View
                className={`rounded-[19px] border-[3px] p-0.5 ${isSelected ? 'border-link' : 'border-transparent'}`}
              >
                <ModePreview mode={mode} width={PREVIEW_WIDTH} />
              </View>
              <Text variant="footnote" weight="semibold" tone={isSelected ? 'link' : 'foreground'}>
                {t(`homeMode.name.${mode}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <Text aria-live="polite" variant="footnote" tone="muted" className="text-center">
        {t(`homeMode.description.${currentMode}`)}
      </Text>
    </Sheet>
  );
}
