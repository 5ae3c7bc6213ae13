import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Chip } from '../../../components/Chip';

/** How much of the previous tabs stays visible beside the selected one, in dp. */
const SCROLL_MARGIN = 48;

interface TabBarProps {
  tabs: { id: string; name: string; onLongPress?: () => void }[];
  selectedId: string;
  onSelect: (id: string) => void;
  onAdd: () => void;
}

export function TabBar({ tabs, selectedId, onSelect, onAdd }: TabBarProps): ReactElement {
  const t = useTranslator('drawer');
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const scrollOffset = Math.max((tabOffsets[selectedId] ?? 0) - SCROLL_MARGIN, 0);
  useEffect(() => scrollViewRef.current?.scrollTo({ x: scrollOffset }), [scrollOffset]);
  return (
    <View className="flex-row items-center pr-4 pt-1.5">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" className="flex-row gap-2 pl-4 pr-2">
          {tabs.map(({ id, name, onLongPress }) => (
            <Pressable
              key={id}
              role="tab"
              aria-selected={id === selectedId}
              onPress={() => onSelect(id)}
              onLongPress={onLongPress}
              onLayout={({ nativeEvent: { layout } }) => setTabOffsets(offsets => ({ ...offsets, [id]: layout.x }))}
              className="min-h-12 min-w-12 justify-center active:opacity-70"
            >
              <Chip label={name} isSelected={id === selectedId} />
            </Pressable>
          ))}
        </View>
      </ScrollView>
      <IconButton icon={Plus} size={20} color="link" label={t('group.create')} onPress={onAdd} />
    </View>
  );
}
