import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { CheckRow, ListSection } from '../../../components/List';
import { Sheet } from '../../../components/overlays/Sheet';
import { selectThemePreference, settingsChanged } from '../../../store/settings/slice';
import type { SettingSheetProps } from './SheetRow';

const THEMES = [
  ['system', Smartphone, 'graphite'],
  ['light', Sun, 'warning'],
  ['dark', Moon, 'violet'],
] as const;

export function ThemeSheet({ onClose }: SettingSheetProps): ReactElement {
  const t = useTranslator('settings');
  const dispatch = useDispatch();
  const currentTheme = useSelector(selectThemePreference);
  return (
    <Sheet title={t('theme.title')} onClose={onClose}>
      <ListSection>
        {THEMES.map(([theme, icon, iconColor]) => (
          <CheckRow
            key={theme}
            title={t(`theme.${theme}`)}
            icon={icon}
            iconColor={iconColor}
            isChecked={theme === currentTheme}
            onPress={() => dispatch(settingsChanged({ theme }))}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
