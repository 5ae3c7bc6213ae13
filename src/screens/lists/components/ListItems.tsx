import ListPlus from 'lucide-react-native/icons/list-plus';
import { createContext, useContext, useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type ViewProps } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { ProgressBar } from '../../../components/Indicators';
import { SectionHeading } from '../../../components/List';
import { TextDialog } from '../../../components/overlays/Dialog';
import { EmptyState } from '../../../components/States';
import { getCompletedItems, getOpenItems, MAX_LIST_ITEM_LENGTH, type List, type ListItem } from '../../../domain/lists';
import { listItemEdited } from '../../../store/lists/slice';
import { useItemRemoval } from '../hooks/useItemRemoval';
import { useItemReordering } from '../hooks/useItemReordering';
import { ItemOptions } from './ItemOptions';
import { ItemRow } from './ItemRow';

const MIN_ROWS_PER_SCREEN = 4;

const DraggedIndexContext = createContext<number | undefined>(undefined);

/** Raises the dragged row above the cells that follow it. */
function ItemCell({
  index,
  style,
  onLayout,
  children,
}: Pick<ViewProps, 'style' | 'onLayout' | 'children'> & { index: number }): ReactElement {
  const zIndex = useContext(DraggedIndexContext) === index ? 1 : 0;
  return (
    <View style={[style, { zIndex }]} onLayout={onLayout}>
      {children}
    </View>
  );
}

export function ListItems({ list }: { list: List }): ReactElement {
  const t = useTranslator('lists');
  const dispatch = useDispatch();
  const removeItems = useItemRemoval(list);
  const [optionsTarget, setOptionsTarget] = useState<ListItem | null>(null);
  const [editTarget, setEditTarget] = useState<ListItem | null>(null);
  const openItems = getOpenItems(list);
  const completedItems = getCompletedItems(list);
  const items = [...openItems, ...completedItems];
  const listView = useRef<FlatList<ListItem>>(null);
  const { drag, getRowOffset, onScroll, viewportRef, ...dragProps } = useItemReordering(list.id, openItems, listView);
  const draggedRowCount = drag ? Math.abs(drag.targetIndex - drag.sourceIndex) : 0;
  const displayedItemCount = useRef(items.length);

  function revealAddedItem(): void {
    if (items.length > displayedItemCount.current && openItems.length > 0) {
      listView.current?.scrollToIndex({ index: openItems.length - 1, viewPosition: 0.8 });
    }
    displayedItemCount.current = items.length;
  }

  if (items.length === 0)
    return <EmptyState icon={ListPlus} iconColor="success" title={t('noItemsTitle')} message={t('noItemsMessage')} />;
  return (
    <DraggedIndexContext value={drag?.sourceIndex}>
      <View ref={viewportRef} collapsable={false} className="flex-1">
        <FlatList
          ref={listView}
          data={items}
          keyExtractor={item => item.id}
          initialNumToRender={16}
          // The window grows with a drag, which would end if its row were unmounted.
          windowSize={5 + 2 * Math.ceil(draggedRowCount / MIN_ROWS_PER_SCREEN)}
          scrollEventThrottle={16}
          onScroll={onScroll}
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: 16 }}
          CellRendererComponent={ItemCell}
          onContentSizeChange={revealAddedItem}
          onScrollToIndexFailed={({ index, averageItemLength }) =>
            listView.current?.scrollToOffset({ offset: index * averageItemLength })
          }
          ListHeaderComponent={
            <View className="gap-2 pb-4">
              <SectionHeading
                title={openItems.length > 0 ? t('openCount', { count: openItems.length }) : t('allDone')}
              />
              <ProgressBar
                label={t('progress', { name: list.name })}
                progress={completedItems.length / items.length}
                color="success"
              />
            </View>
          }
          renderItem={({ item, index }) => (
            <>
              {index === openItems.length && (
                <View className="flex-row flex-wrap items-center justify-between pt-2">
                  <SectionHeading title={t('completedHeading', { count: completedItems.length })} />
                  <Button
                    label={t('clearCompleted')}
                    variant="plain"
                    onPress={() => removeItems(completedItems)}
                    className="-mx-4"
                  />
                </View>
              )}
              <ItemRow
                {...dragProps}
                listId={list.id}
                item={item}
                isFirst={item.done !== items[index - 1]?.done}
                isLast={item.done !== items[index + 1]?.done}
                isDragged={index === drag?.sourceIndex}
                offsetY={getRowOffset(index)}
                onShowOptions={setOptionsTarget}
              />
            </>
          )}
        />
      </View>
      {optionsTarget && (
        <ItemOptions
          list={list}
          item={optionsTarget}
          onEdit={() => setEditTarget(optionsTarget)}
          onClose={() => setOptionsTarget(null)}
        />
      )}
      {editTarget && (
        <TextDialog
          title={t('editItem')}
          fieldLabel={t('itemLabel')}
          initialText={editTarget.text}
          maxLength={MAX_LIST_ITEM_LENGTH}
          onSubmit={text => dispatch(listItemEdited({ listId: list.id, itemId: editTarget.id, text }))}
          onClose={() => setEditTarget(null)}
        />
      )}
    </DraggedIndexContext>
  );
}
