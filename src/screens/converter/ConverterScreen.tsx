import { type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { PersistedGate } from '../../components/Gates';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useRetainedState } from '../../components/hooks/useRetainedState';
import { Screen } from '../../components/Screen';
import { UNIT_CATEGORIES } from '../../domain/units/definitions';
import { converterBinding, selectConverterCategoryId } from '../../store/converter/slice';
import { CategoryBar } from './components/CategoryBar';
import { CurrencySection } from './sections/CurrencySection';
import { UnitSection } from './sections/UnitSection';

function Converter(): ReactElement {
  const categoryId = useSelector(selectConverterCategoryId);
  const [amountText, setAmountText] = useRetainedState('converter/amount', '1');
  const category = UNIT_CATEGORIES.find(({ id }) => id === categoryId);
  const amountField = { amountText, onAmountTextChange: setAmountText };
  return (
    <>
      <CategoryBar />
      <ScrollView
        tabIndex={0}
        className="flex-1"
        contentContainerClassName="grow gap-5 px-4 pb-4"
        keyboardShouldPersistTaps="handled"
      >
        {category ? <UnitSection {...amountField} category={category} /> : <CurrencySection {...amountField} />}
      </ScrollView>
    </>
  );
}

export function ConverterScreen(): ReactElement {
  const t = useTranslator('converter');
  return (
    <Screen title={t('title')}>
      <PersistedGate binding={converterBinding}>
        <Converter />
      </PersistedGate>
    </Screen>
  );
}
