import { FlashList } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, FloatingButton } from '../../components/Button';
import { PersistedGate } from '../../components/Gates';
import { useAppNavigation } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { createId } from '../../domain/ids';
import { listCreated, listsBinding, selectLists } from '../../store/lists/slice';
import { ListCard } from './components/ListCard';
import { ListNameDialog } from './components/ListNameDialog';

function ListOverview(): ReactElement {
  const t = useTranslator('lists');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const lists = useSelector(selectLists);
  const [isNaming, setIsNaming] = useState(false);

  function createList(name: string): void {
    const listId = createId();
    dispatch(listCreated({ listId, name }));
    navigation.navigate('List', { listId });
  }

  return (
    <>
      {lists.length === 0 ? (
        <EmptyState icon={ListChecks} iconColor="success" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button icon={Plus} label={t('newList')} onPress={() => setIsNaming(true)} />
        </EmptyState>
      ) : (
        <>
          <FlashList
            data={lists}
            keyExtractor={list => list.id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingTop: 16, paddingBottom: 96 }}
            renderItem={({ item: list }) => (
              <View className="px-4 pb-3">
                <ListCard list={list} onOpen={() => navigation.navigate('List', { listId: list.id })} />
              </View>
            )}
          />
          <FloatingButton icon={Plus} label={t('newList')} onPress={() => setIsNaming(true)} />
        </>
      )}
      {isNaming && <ListNameDialog onSubmit={createList} onClose={() => setIsNaming(false)} />}
    </>
  );
}

export function ListsScreen(): ReactElement {
  const t = useTranslator('lists');
  return (
    <Screen title={t('title')}>
      <PersistedGate binding={listsBinding}>
        <ListOverview />
      </PersistedGate>
    </Screen>
  );
}
