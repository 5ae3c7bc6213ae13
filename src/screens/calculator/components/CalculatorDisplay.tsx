import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { formatByProducts } from '../../../commands/math/handler';
import { Chip } from '../../../components/Chip';
import { CopyButton } from '../../../components/CopyButton';
import { DictationButton } from '../../../components/DictationButton';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useNumberLocale } from '../../../components/hooks/useNumberLocale';
import { Text } from '../../../components/Text';
import { formatPlainNumber } from '../../../domain/arithmetic/numberFormat';
import { evaluateKeypad, formatKeypad, type KeypadDisplay } from '../../../store/calculator/keypad';
import type { CalculatorController } from '../hooks/useCalculator';

/** Keeps a number on one line of a 360 dp screen for as long as it stays legible. */
function getFontSize(text: string, screenHeight: number): number {
  return Math.max(22, Math.floor(Math.min(52, screenHeight / 17, 510 / text.length)));
}

export function CalculatorDisplay({
  calculator: { state, dictation, spokenResult, rejectedTranscript },
}: {
  calculator: CalculatorController;
}): ReactElement {
  const t = useTranslator('calculator');
  const tDictation = useTranslator('dictation');
  const tMath = useTranslator('math');
  const locale = useNumberLocale();
  const scrollView = useRef<ScrollView>(null);
  const { partialTranscript } = dictation;
  const isListening = partialTranscript !== null;
  const hasError = !isListening && (rejectedTranscript !== null || state.errorCode !== undefined);
  const outcome = isListening || hasError ? null : evaluateKeypad(state);
  const isAnswer = outcome !== null && state.answer !== undefined;

  function getDisplay(): KeypadDisplay {
    if (isListening) return { primaryText: partialTranscript || tDictation('listening'), secondaryText: spokenResult };
    const display = formatKeypad(state, locale);
    if (!hasError) return display;
    return {
      primaryText: rejectedTranscript ?? display.primaryText,
      secondaryText: tMath(state.errorCode ? `error.${state.errorCode}` : 'notUnderstood'),
    };
  }

  const { primaryText, secondaryText } = getDisplay();
  const fontSize = getFontSize(primaryText, useSafeAreaFrame().height);
  const isIdle = state.tokens.length === 0 && !isListening && !hasError;
  return (
    <View className="flex-1 px-4">
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        className="flex-1"
        contentContainerClassName="grow justify-end pt-2"
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        <View className={isAnswer ? 'flex-col-reverse' : 'flex-col'}>
          <Text
            testID="calculator-primary"
            aria-live={isAnswer ? 'polite' : 'off'}
            variant="custom"
            weight={isAnswer ? 'semibold' : 'regular'}
            tone={isListening ? 'link' : 'foreground'}
            maxFontSizeMultiplier={1.3}
            className="text-right"
            style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
          >
            {primaryText}
          </Text>
          <Text
            testID="calculator-secondary"
            aria-live={hasError ? 'polite' : 'off'}
            variant={hasError ? 'body' : 'headline'}
            weight="regular"
            tone={hasError ? 'critical' : 'muted'}
            className="min-h-7 text-right"
          >
            {secondaryText}
          </Text>
        </View>
      </ScrollView>
      <View className="flex-row items-center gap-3 py-2">
        <DictationButton label={t('speak')} dictation={dictation} />
        <View className="flex-1 flex-row flex-wrap gap-1">
          {isIdle && (
            <Text variant="footnote" tone="muted" className="shrink">
              {t('hint')}
            </Text>
          )}
          {isAnswer && formatByProducts(outcome, locale, tMath).map(label => <Chip key={label} label={label} />)}
        </View>
        {outcome && <CopyButton text={formatPlainNumber(outcome.value, locale)} className="-mr-3" />}
      </View>
    </View>
  );
}
