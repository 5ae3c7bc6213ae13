import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

export const STRIP_THUMBNAIL_SIZE = 48;
const VISIBLE_ITEM_COUNT = 5;

interface ThumbnailStripProps<Item> {
  items: readonly Item[];
  selectedIndex: number;
  getLabel: (item: Item, index: number) => string;
  renderThumbnail: (item: Item) => ReactNode;
  onSelect: (index: number) => void;
}

export function ThumbnailStrip<Item>({
  items,
  selectedIndex,
  getLabel,
  renderThumbnail,
  onSelect,
}: ThumbnailStripProps<Item>): ReactElement | null {
  const [initialIndex] = useState(selectedIndex < VISIBLE_ITEM_COUNT ? undefined : selectedIndex);
  if (items.length < 2) return null;
  return (
    <View className="h-16">
      <FlashList
        horizontal
        data={items}
        initialScrollIndex={initialIndex}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 12 }}
        renderItem={({ item, index }) => (
          <Pressable
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={getLabel(item, index)}
            onPress={() => onSelect(index)}
            className={`rounded-2xl border-2 p-0.5 active:opacity-60 ${index === selectedIndex ? 'border-link' : 'border-transparent'}`}
          >
            {renderThumbnail(item)}
          </Pressable>
        )}
      />
    </View>
  );
}
