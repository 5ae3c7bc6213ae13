import type { FlatNamespace, TFunction } from 'i18next';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n/formatter';
import { selectFormatter } from '../../store/settings/localization';
import { selectLanguage } from '../../store/settings/slice';

export function useTranslator<Namespace extends FlatNamespace>(namespace: Namespace): TFunction<Namespace> {
  const language = useSelector(selectLanguage);
  return useMemo(() => i18n.getFixedT(language, namespace), [language, namespace]);
}

export function useFormatter(): Formatter {
  return useSelector(selectFormatter);
}
