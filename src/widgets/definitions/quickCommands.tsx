import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAssistantEntry } from '../../components/hooks/useAssistantEntry';
import { useTranslator } from '../../components/hooks/useLocalization';
import { IconBadge } from '../../components/Icon';
import type { AccentName } from '../../components/theme/theme';
import { clampNumber } from '../../domain/numbers';
import { fitGrid } from '../../domain/widgets/fitting';
import { Card, Header, HEADER_HEIGHT, PressArea } from '../components/frame';
import { Notice } from '../components/states';
import { MIN_FONT_SIZE, WidgetText } from '../components/WidgetText';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import type { WidgetDefinition } from '../types';

const MIN_CELL = { width: 135, height: 42 };
/** In the order of the default commands. */
const BADGES: { icon: LucideIcon; color: AccentName }[] = [
  { icon: Timer, color: 'warning' },
  { icon: Calendar, color: 'danger' },
  { icon: MessageCircle, color: 'teal' },
  { icon: Coins, color: 'gold' },
];
const CUSTOM_BADGE = { icon: Sparkles, color: 'violet' } as const;

function QuickCommands(): ReactElement {
  const t = useTranslator('widgets');
  const { width, height } = useWidget();
  const { submitRequest } = useAssistantEntry();
  const openSettings = useRouteOpener();
  const defaultCommands = t('quickCommands.defaults').split('\n');
  const commands = useWidgetConfig('quickCommands').commands ?? defaultCommands;
  if (commands.length === 0) return <Notice actionLabel={t('state.setUp')} onPress={openSettings} />;

  const headerHeight = height >= 120 ? HEADER_HEIGHT + 6 : 0;
  const { count, cell } = fitGrid(commands.length, { width: width + 6, height: height + 3 - headerHeight }, MIN_CELL);
  const isLarge = cell.width > 200 && cell.height > 60;
  return (
    <Card className={headerHeight > 0 ? 'justify-start gap-1.5' : 'justify-center gap-0'}>
      {headerHeight > 0 && <Header />}
      <View className="-mx-1 flex-row flex-wrap justify-center">
        {commands.slice(0, count).map((command, index) => (
          <PressArea key={index} onPress={() => submitRequest(command)} className="p-[3px]" style={cell}>
            <View
              className={`flex-1 flex-row items-center rounded-2xl bg-control ${isLarge ? 'gap-3 px-4' : 'gap-2 px-2'}`}
            >
              <IconBadge
                {...(BADGES[defaultCommands.indexOf(command)] ?? CUSTOM_BADGE)}
                size={isLarge ? 40 : cell.width < 160 ? 20 : 28}
              />
              <WidgetText
                size={isLarge ? 16 : clampNumber(cell.width / 12.6, MIN_FONT_SIZE, 13)}
                numberOfLines={cell.height > 72 ? 3 : 2}
                weight="medium"
                className="flex-1"
              >
                {command}
              </WidgetText>
            </View>
          </PressArea>
        ))}
      </View>
    </Card>
  );
}

export const quickCommands: WidgetDefinition = { icon: Zap, color: 'violet', Content: QuickCommands };
