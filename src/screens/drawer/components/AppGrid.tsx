import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { getIndexLetter } from '../../../domain/layout/appList';
import type { InstalledApp } from '../../../services/apps/apps';
import { selectLanguage } from '../../../store/settings/slice';
import { AppRow, ROW_HEIGHT, useColumnCount, type OpenMenu } from './AppRow';
import { FastScroller } from './FastScroller';

const MIN_INDEXED_ROW_COUNT = 6;

export interface AppGridProps {
  apps: InstalledApp[];
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** The grid scrolls to its top when this turns false. */
  isOpen: boolean;
  onTopChange: (isAtTop: boolean) => void;
  onOpenMenu: OpenMenu;
}

export function AppGrid({ apps, header, footer, isOpen, onTopChange, onOpenMenu }: AppGridProps): ReactElement {
  const language = useSelector(selectLanguage);
  const columnCount = useColumnCount();
  const list = useRef<FlashListRef<InstalledApp[]>>(null);

  const { rows, rowIndexesByLetter } = useMemo(() => {
    const grid = { rows: [] as InstalledApp[][], rowIndexesByLetter: new Map<string, number>() };
    apps.forEach((app, index) => {
      const rowIndex = Math.floor(index / columnCount);
      const letter = getIndexLetter(app.label, language);
      (grid.rows[rowIndex] ??= []).push(app);
      if (!grid.rowIndexesByLetter.has(letter)) grid.rowIndexesByLetter.set(letter, rowIndex);
    });
    return grid;
  }, [apps, columnCount, language]);

  useEffect(() => {
    if (!isOpen) list.current?.scrollToTop({ animated: false });
    return () => onTopChange(true);
  }, [isOpen, onTopChange]);

  function scrollToLetter(letter: string): void {
    const offset = (rowIndexesByLetter.get(letter) ?? 0) * ROW_HEIGHT;
    list.current?.scrollToOffset({ offset, animated: false, skipFirstItemOffset: false });
  }

  return (
    <View testID="app-grid" className="flex-1">
      <FlashList
        ref={list}
        data={rows}
        renderItem={({ item }) => <AppRow apps={item} onOpenMenu={onOpenMenu} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={{ paddingLeft: 10, paddingRight: 22, paddingBottom: 16 }}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        onScroll={({ nativeEvent }) => onTopChange(nativeEvent.contentOffset.y < 1)}
      />
      {rows.length >= MIN_INDEXED_ROW_COUNT && (
        <FastScroller letters={[...rowIndexesByLetter.keys()]} onSelect={scrollToLetter} />
      )}
    </View>
  );
}
