import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import Folder from 'lucide-react-native/icons/folder';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { IconBadge } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useToolFigures } from '../hooks/useToolFigures';

const TOOL_ROWS = [
  [
    { id: 'files', routeName: 'Files', icon: Folder, color: 'primary' },
    { id: 'cleaner', routeName: 'Cleaner', icon: Trash, color: 'teal' },
  ],
  [
    { id: 'camera', routeName: 'Camera', icon: Camera, color: 'graphite' },
    { id: 'calculator', routeName: 'Calculator', icon: Calculator, color: 'warning' },
  ],
  [
    { id: 'notes', routeName: 'Notes', icon: NotebookPen, color: 'gold' },
    { id: 'lists', routeName: 'Lists', icon: ListChecks, color: 'success' },
  ],
  [
    { id: 'converter', routeName: 'Converter', icon: ArrowLeftRight, color: 'violet' },
    { id: 'benchmark', routeName: 'Benchmark', icon: Gauge, color: 'danger' },
  ],
] as const;

export function ToolGrid({ isVisible }: { isVisible: boolean }): ReactElement[] {
  const t = useTranslator('tools');
  const navigation = useAppNavigation();
  const figures = useToolFigures(isVisible);
  return TOOL_ROWS.map((row, rowIndex) => (
    <View key={rowIndex} className="grow flex-row gap-3">
      {row.map(({ id, routeName, icon, color }) => (
        <Pressable
          key={id}
          role="button"
          testID={`tool-${id}`}
          onPress={() => navigation.navigate(routeName)}
          className="flex-1 rounded-card bg-card p-3.5 active:opacity-70"
        >
          <IconBadge icon={icon} color={color} size={40} />
          <Text weight="semibold" className="mt-auto pt-3">
            {t(`name.${id}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {figures[id] ?? t(`caption.${id}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  ));
}
