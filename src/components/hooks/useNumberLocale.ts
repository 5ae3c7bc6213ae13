import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import type { NumberLocale } from '../../domain/arithmetic/numberFormat';
import { selectDeviceLocale } from '../../store/device/slice';
import { selectLanguage } from '../../store/settings/slice';

const selectNumberLocale = createSelector([selectLanguage, selectDeviceLocale], (language, { region }) => ({
  language,
  region,
}));

export function useNumberLocale(): NumberLocale {
  return useSelector(selectNumberLocale);
}
