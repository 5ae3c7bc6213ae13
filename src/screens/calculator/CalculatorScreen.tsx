import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { useTranslator } from '../../components/hooks/useLocalization';
import { Screen } from '../../components/Screen';
import { CalculatorDisplay } from './components/CalculatorDisplay';
import { CalculatorHistorySheet } from './components/CalculatorHistorySheet';
import { CalculatorKeypad } from './components/CalculatorKeypad';
import { useCalculator } from './hooks/useCalculator';

export function CalculatorScreen(): ReactElement {
  const t = useTranslator('calculator');
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const calculator = useCalculator();
  return (
    <Screen
      title={t('title')}
      headerActions={<IconButton icon={History} label={t('history')} onPress={() => setIsHistoryOpen(true)} />}
    >
      <CalculatorDisplay calculator={calculator} />
      <CalculatorKeypad onKeyPress={calculator.handleKey} />
      {isHistoryOpen && (
        <CalculatorHistorySheet onSelect={calculator.enterValue} onClose={() => setIsHistoryOpen(false)} />
      )}
    </Screen>
  );
}
