import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Indicator } from '../../../../contracts/viewer';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { Dialog } from '../../../components/overlays/Dialog';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';

/** Digits, with or without group separators. */
const INTEGER_PATTERN = /^\d+$|^\d{1,3}(?:[., ]\d{3})+$/;

interface PositionIndicatorProps {
  indicator: Indicator;
  onJump: (number: number) => void;
}

function JumpDialog({
  indicator: { unit, count },
  onJump,
  onClose,
}: PositionIndicatorProps & { onClose: () => void }): ReactElement {
  const t = useTranslator('viewer');
  const [input, setInput] = useState('');
  const range = { minimum: unit === 'percent' ? 0 : 1, maximum: useFormatter().formatNumber(count) };
  const number = Number(input.replace(/\D/g, ''));
  const isValid = INTEGER_PATTERN.test(input.trim()) && number >= range.minimum && number <= count;
  return (
    <Dialog
      title={t(`jump.${unit}`)}
      confirmLabel={t('jump.go')}
      isConfirmDisabled={!isValid}
      onConfirm={() => onJump(number)}
      onClose={onClose}
    >
      <TextField
        autoFocus
        inputMode="numeric"
        label={t('jump.range', range)}
        value={input}
        error={input === '' || isValid ? null : t('jump.invalid', range)}
        maxLength={12}
        onChangeText={setInput}
        onSubmitEditing={() => {
          if (!isValid) return;
          onClose();
          onJump(number);
        }}
      />
    </Dialog>
  );
}

/** Floats over the document, and opens a dialog that jumps to a page, slide, row or percentage. */
export function PositionIndicator(props: PositionIndicatorProps): ReactElement {
  const t = useTranslator('viewer');
  const { formatNumber } = useFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { unit, number, count } = props.indicator;
  return (
    <>
      <Pressable
        role="button"
        testID="position-indicator"
        accessibilityHint={t(`jump.${unit}`)}
        onPress={() => setIsDialogOpen(true)}
        className="absolute bottom-0 right-3 min-h-12 min-w-12 justify-center active:opacity-70"
      >
        <View className="rounded-full bg-graphite px-3 py-1.5">
          <Text variant="caption" tone="white" weight="semibold" className="text-center">
            {t(`indicator.${unit}`, { number: formatNumber(number), total: formatNumber(count) })}
          </Text>
        </View>
      </Pressable>
      {isDialogOpen && <JumpDialog {...props} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
