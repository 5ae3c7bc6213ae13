import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { PersistedGate } from '../../components/Gates';
import { useRouteParams } from '../../components/hooks/useAppNavigation';
import { useLeaveScreen } from '../../components/hooks/useLeaveScreen';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useSelectorWith } from '../../components/hooks/useSelectorWith';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { listsBinding, selectList } from '../../store/lists/slice';
import { navigationRequested } from '../../store/navigation/routes';
import { AddItemBar } from './components/AddItemBar';
import { ListItems } from './components/ListItems';
import { ListMenu } from './components/ListMenu';

export function ListScreen(): ReactElement {
  const t = useTranslator('lists');
  const dispatch = useDispatch();
  const leaveScreen = useLeaveScreen();
  const list = useSelectorWith(selectList, useRouteParams<'List'>().listId);
  return (
    <Screen
      title={list?.name ?? t('title')}
      headerActions={list && <ListMenu list={list} onDeleted={leaveScreen} />}
      footer={list && <AddItemBar key={list.id} list={list} />}
    >
      <PersistedGate binding={listsBinding}>
        {list ? (
          <ListItems key={list.id} list={list} />
        ) : (
          <EmptyState icon={ListChecks} iconColor="graphite" title={t('missingTitle')} message={t('missingMessage')}>
            <Button label={t('openLists')} onPress={() => dispatch(navigationRequested({ name: 'Lists' }))} />
          </EmptyState>
        )}
      </PersistedGate>
    </Screen>
  );
}
