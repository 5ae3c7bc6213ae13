import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAssistantEntry } from '../../components/hooks/useAssistantEntry';
import { useTranslator } from '../../components/hooks/useLocalization';
import { Icon } from '../../components/Icon';
import type { ColorName } from '../../components/theme/theme';
import { fitGrid } from '../../domain/widgets/fitting';
import { Card, Header, HEADER_HEIGHT, PressArea } from '../components/frame';
import { Notice } from '../components/states';
import { WidgetText } from '../components/WidgetText';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import type { WidgetDefinition } from '../types';

const MIN_CELL = { width: 135, height: 42 };
const ICON_COLORS: ColorName[] = ['caution', 'cyan', 'positive', 'critical'];

function QuickCommands(): ReactElement {
  const t = useTranslator('widgets');
  const { width, height } = useWidget();
  const { submitRequest } = useAssistantEntry();
  const openSettings = useRouteOpener();
  const commands = useWidgetConfig('quickCommands').commands ?? t('quickCommands.defaults').split('\n');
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
              className={`flex-1 flex-row items-center rounded-2xl bg-control ${isLarge ? 'gap-3 px-4' : 'gap-2 px-2.5'}`}
            >
              <Icon icon={Sparkles} color={ICON_COLORS[index % ICON_COLORS.length]} size={isLarge ? 22 : 16} />
              <WidgetText
                size={isLarge ? 16 : cell.width < 160 ? 12 : 13}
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
