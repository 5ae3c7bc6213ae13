import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { LANGUAGES, type Language } from '../../../../contracts/language';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { CheckRow, ListSection } from '../../../components/List';
import { selectLanguage } from '../../../store/settings/slice';

export function LanguageOptions({
  footer,
  onSelect,
}: {
  footer?: string;
  onSelect: (language: Language) => void;
}): ReactElement {
  const t = useTranslator('settings');
  const currentLanguage = useSelector(selectLanguage);
  return (
    <ListSection footer={footer}>
      {LANGUAGES.map(language => (
        <CheckRow
          key={language}
          title={t(`language.${language}`)}
          isChecked={language === currentLanguage}
          onPress={() => onSelect(language)}
        />
      ))}
    </ListSection>
  );
}
