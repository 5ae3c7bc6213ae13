import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import type { ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '../../../../contracts/viewerLimits';
import { Button, IconButton } from '../../../components/Button';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useBackHandler } from '../../../components/hooks/useWindow';
import { Text } from '../../../components/Text';
import { readerPreferencesChanged, selectReaderPreferences } from '../../../store/documents/slice';
import { Bar } from './Bar';

export function TextSizeBar({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslator('viewer');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const { formatNumber } = useFormatter();
  const { textScale } = useSelector(selectReaderPreferences);
  const addTenths = (count: number): void =>
    void dispatch(readerPreferencesChanged({ textScale: Math.round(textScale * 10 + count) / 10 }));
  useBackHandler(true, onClose);
  return (
    <Bar>
      <IconButton
        variant="secondary"
        icon={AArrowDown}
        label={t('smallerText')}
        isDisabled={textScale <= MIN_TEXT_SCALE}
        onPress={() => addTenths(-1)}
        className="ml-2"
      />
      <Text aria-live="polite" weight="semibold" className="min-w-16 text-center">
        {formatNumber(textScale, { style: 'percent' })}
      </Text>
      <IconButton
        variant="secondary"
        icon={AArrowUp}
        label={t('largerText')}
        isDisabled={textScale >= MAX_TEXT_SCALE}
        onPress={() => addTenths(1)}
      />
      <Button variant="plain" label={tCommon('done')} onPress={onClose} className="ml-auto" />
    </Bar>
  );
}
