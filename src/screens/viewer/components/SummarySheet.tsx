import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FREE_DAILY_TURN_LIMIT } from '../../../../contracts/limits';
import { Button } from '../../../components/Button';
import { AiAnswer } from '../../../components/cards/AiAnswer';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { IconBadge } from '../../../components/Icon';
import { Sheet } from '../../../components/overlays/Sheet';
import { RemainingTurns } from '../../../components/RemainingTurns';
import { LoadingState } from '../../../components/States';
import { Text } from '../../../components/Text';
import type { Summary } from '../hooks/useSummary';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

function Notice({ icon, title, message, children }: NoticeProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={icon} color="violet" />
        <Text weight="semibold" className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="muted">{message}</Text>
      {children}
    </View>
  );
}

function SummaryContent({ status, confirmSummary, prepareSummary }: Summary): ReactElement {
  const t = useTranslator('viewer');
  const tAssistant = useTranslator('assistant');
  const tCommon = useTranslator('common');
  const navigation = useAppNavigation();
  if (status === 'working') return <LoadingState />;
  if (status === 'noText') return <Notice icon={ScanText} title={t('summary.noTextTitle')} message={t('noText')} />;
  if (status === 'needsConsent') {
    return (
      <Notice icon={CloudUpload} title={t('summary.consentTitle')} message={t('summary.consent')}>
        <Button icon={Sparkles} label={t('summary.send')} onPress={confirmSummary} />
      </Notice>
    );
  }
  if ('text' in status) return <AiAnswer text={status.text} />;
  const { failure } = status;
  return (
    <Notice
      icon={failure === 'quotaExceeded' ? Sparkles : CloudOff}
      title={tAssistant(`cloud.${failure}Title`)}
      message={tAssistant(`cloud.${failure}`, { limit: FREE_DAILY_TURN_LIMIT })}
    >
      {failure === 'quotaExceeded' ? (
        <Button label={tAssistant('cloud.upgrade')} onPress={() => navigation.navigate('Premium')} />
      ) : (
        <Button label={tCommon('retry')} onPress={prepareSummary} />
      )}
    </Notice>
  );
}

export function SummarySheet({ summary, onClose }: { summary: Summary; onClose: () => void }): ReactElement {
  const t = useTranslator('viewer');
  const { formatNumber } = useFormatter();
  const { status, partialWordCount } = summary;

  function closeSheet(): void {
    summary.cancelSummary();
    onClose();
  }

  return (
    <Sheet title={t(status === 'working' ? 'summary.working' : 'summary.title')} onClose={closeSheet}>
      <View testID="summary" aria-live="polite" className="rounded-card bg-card p-4">
        <SummaryContent {...summary} />
      </View>
      {partialWordCount !== undefined && (
        <Text variant="footnote" tone="caution" className="text-center">
          {t('summary.partial', { wordCount: formatNumber(partialWordCount) })}
        </Text>
      )}
      {status !== 'noText' && (
        <View>
          {status !== 'needsConsent' && (
            <Text variant="caption" tone="muted" className="text-center">
              {t('summary.sent')}
            </Text>
          )}
          <RemainingTurns />
        </View>
      )}
    </Sheet>
  );
}
