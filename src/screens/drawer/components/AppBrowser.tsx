import Briefcase from 'lucide-react-native/icons/briefcase';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { SectionHeading } from '../../../components/List';
import { EmptyState, LoadingState } from '../../../components/States';
import { resolveApps } from '../../../domain/layout/appIds';
import type { AppProfile, InstalledApp } from '../../../services/apps/apps';
import { selectAreAppsLoaded } from '../../../store/apps/slice';
import { selectRecentApps } from '../../../store/appUsage/slice';
import { selectSortedApps } from '../../../store/drawer/selectors';
import { selectAppGroups, type AppGroup } from '../../../store/drawer/slice';
import { selectAppResolver } from '../../../store/layout/storedApps';
import { setWorkProfilePaused } from '../../../store/workProfile/sagas';
import { selectIsWorkProfilePaused } from '../../../store/workProfile/slice';
import { AppGrid, type AppGridProps } from './AppGrid';
import { AppRow, useColumnCount } from './AppRow';
import { GroupEditor, type GroupEditorState } from './GroupEditor';
import { TabBar } from './TabBar';

type TabProps = Pick<AppGridProps, 'isOpen' | 'onTopChange' | 'onOpenMenu'>;

function useProfileApps(profile: AppProfile): InstalledApp[] {
  const apps = useSelector(selectSortedApps);
  return useMemo(() => apps.filter(app => app.profile === profile), [apps, profile]);
}

function PersonalTab(props: TabProps): ReactElement {
  const t = useTranslator('drawer');
  const apps = useProfileApps('personal');
  const areAppsLoaded = useSelector(selectAreAppsLoaded);
  const recentApps = useSelector(selectRecentApps).slice(0, useColumnCount());
  if (apps.length === 0) {
    return areAppsLoaded ? (
      <EmptyState icon={LayoutGrid} title={t('emptyTitle')} message={t('emptyMessage')} />
    ) : (
      <LoadingState />
    );
  }
  const header = (
    <View testID="recent-apps">
      <View className="px-2.5 pt-1.5">
        <SectionHeading title={t('recent')} />
      </View>
      <AppRow apps={recentApps} onOpenMenu={props.onOpenMenu} />
      <View className="mx-3.5 my-1.5 h-px bg-separator" />
    </View>
  );
  return <AppGrid {...props} apps={apps} header={recentApps.length > 0 ? header : null} />;
}

function WorkTab(props: TabProps): ReactElement {
  const t = useTranslator('drawer');
  const { runSaga } = useRuntime();
  const apps = useProfileApps('work');
  if (useSelector(selectIsWorkProfilePaused)) {
    return (
      <EmptyState icon={Briefcase} title={t('work.pausedTitle')} message={t('work.pausedMessage')}>
        <Button label={t('work.resume')} onPress={() => runSaga(setWorkProfilePaused, false)} />
      </EmptyState>
    );
  }
  const footer = (
    <Button
      icon={Pause}
      label={t('work.pause')}
      variant="secondary"
      className="mt-5 self-center"
      onPress={() => runSaga(setWorkProfilePaused, true)}
    />
  );
  return <AppGrid {...props} apps={apps} footer={footer} />;
}

function GroupTab({
  group,
  onEdit,
  ...props
}: TabProps & { group: AppGroup; onEdit: (step: GroupEditorState['step']) => void }): ReactElement {
  const t = useTranslator('drawer');
  const sortedApps = useSelector(selectSortedApps);
  const resolveApp = useSelector(selectAppResolver);
  const apps = useMemo(() => {
    const members = new Set(resolveApps(group.appIds, resolveApp));
    return sortedApps.filter(app => members.has(app));
  }, [group, resolveApp, sortedApps]);
  const editButton = (
    <Button
      icon={Pencil}
      label={t('group.edit')}
      variant="secondary"
      className="mt-5 self-center"
      onPress={() => onEdit('options')}
    />
  );
  if (apps.length > 0) return <AppGrid {...props} apps={apps} footer={editButton} />;
  return (
    <EmptyState icon={LayoutGrid} iconColor="violet" title={t('group.emptyTitle')} message={t('group.emptyMessage')}>
      <Button label={t('group.chooseApps')} onPress={() => onEdit('apps')} />
      <Button label={t('group.edit')} variant="plain" onPress={() => onEdit('options')} />
    </EmptyState>
  );
}

/** The drawer's tabs and the apps of the selected one. */
export const AppBrowser = memo(function AppBrowser(props: TabProps): ReactElement {
  const t = useTranslator('drawer');
  const groups = useSelector(selectAppGroups);
  const hasWorkApps = useProfileApps('work').length > 0;
  const [requestedTabId, setRequestedTabId] = useState('personal');
  const [editor, setEditor] = useState<GroupEditorState | null>(null);
  const tabs = [
    { id: 'personal', name: t(hasWorkApps ? 'tab.personal' : 'tab.all') },
    ...(hasWorkApps ? [{ id: 'work', name: t('tab.work') }] : []),
    ...groups.map(({ id, name }) => ({ id, name, onLongPress: () => setEditor({ step: 'options', groupId: id }) })),
  ];
  const tabId = tabs.some(tab => tab.id === requestedTabId) ? requestedTabId : 'personal';
  const group = groups.find(({ id }) => id === tabId);

  function showNewGroup(groupId: string): void {
    setRequestedTabId(groupId);
    setEditor({ step: 'apps', groupId });
  }

  return (
    <>
      <TabBar tabs={tabs} selectedId={tabId} onSelect={setRequestedTabId} onAdd={() => setEditor({ step: 'name' })} />
      {tabId === 'personal' && <PersonalTab {...props} />}
      {tabId === 'work' && <WorkTab {...props} />}
      {group && (
        <GroupTab key={group.id} {...props} group={group} onEdit={step => setEditor({ step, groupId: group.id })} />
      )}
      {editor && <GroupEditor {...editor} onChange={setEditor} onCreate={showNewGroup} />}
    </>
  );
});
