import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Brain from 'lucide-react-native/icons/brain';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Dices from 'lucide-react-native/icons/dices';
import FileText from 'lucide-react-native/icons/file-text';
import Footprints from 'lucide-react-native/icons/footprints';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AssistantResult } from '../../domain/assistantResult';
import { useTranslator } from '../hooks/useLocalization';
import { Icon } from '../Icon';
import { Text } from '../Text';

const ICONS_BY_INTENT_PREFIX: Record<string, LucideIcon> = {
  alarm: AlarmClock,
  calendar: Calendar,
  clock: Clock,
  cloud: Sparkles,
  contact: Phone,
  currency: ArrowLeftRight,
  document: FileText,
  file: FileText,
  list: ListChecks,
  math: Calculator,
  memory: Brain,
  message: MessageCircle,
  note: NotebookPen,
  random: Dices,
  reminder: Bell,
  steps: Footprints,
  timer: Timer,
  unit: ArrowLeftRight,
};

/** Says where a reply comes from, or what it is about. */
export function CardHeading({ result, intent = '' }: { result: AssistantResult; intent?: string }): ReactElement {
  const t = useTranslator('assistant');
  const isAiAnswer = result.kind === 'answer' && result.cloud !== undefined;
  const isError = result.kind === 'error';
  const domainIcon = isAiAnswer ? Sparkles : (ICONS_BY_INTENT_PREFIX[intent.split('.', 1).join()] ?? Smartphone);
  const tone = isError ? 'caution' : 'link';
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={isError ? TriangleAlert : domainIcon} color={tone} size={14} />
      <Text variant="caption" tone={tone} weight="semibold" className="shrink">
        {result.title ?? t(isAiAnswer ? 'card.aiAnswer' : 'card.onDevice')}
      </Text>
    </View>
  );
}
