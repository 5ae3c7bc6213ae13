import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectThemePreference } from '../../store/settings/slice';

export function useAppThemeName(): 'dark' | 'light' {
  const preference = useSelector(selectThemePreference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return preference === 'system' ? systemThemeName : preference;
}
