import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Sheet } from '../../../components/overlays/Sheet';
import { settingsChanged } from '../../../store/settings/slice';
import { LanguageOptions } from './LanguageOptions';
import type { SettingSheetProps } from './SheetRow';

export function LanguageSheet({ onClose }: SettingSheetProps): ReactElement {
  const t = useTranslator('settings');
  const dispatch = useDispatch();
  return (
    <Sheet title={t('language.title')} onClose={onClose}>
      <LanguageOptions
        footer={t('language.footer')}
        onSelect={language => {
          dispatch(settingsChanged({ language }));
          onClose();
        }}
      />
    </Sheet>
  );
}
