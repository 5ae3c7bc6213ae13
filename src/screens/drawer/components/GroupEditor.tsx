import { FlashList } from '@shopify/flash-list';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppIcon } from '../../../components/AppIcon';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { CheckRow } from '../../../components/List';
import { TextDialog } from '../../../components/overlays/Dialog';
import { ActionSheet, Sheet } from '../../../components/overlays/Sheet';
import { createId } from '../../../domain/ids';
import { MAX_NAME_LENGTH } from '../../../domain/layout/schemas';
import { foldText } from '../../../domain/text';
import type { InstalledApp } from '../../../services/apps/apps';
import { deleteGroup, setGroupMembership } from '../../../store/drawer/sagas';
import { selectSortedApps } from '../../../store/drawer/selectors';
import { groupSaved, selectAppGroups, type AppGroup } from '../../../store/drawer/slice';
import { selectAppResolver } from '../../../store/layout/storedApps';

export interface GroupEditorState {
  step: 'options' | 'name' | 'apps';
  /** Absent while a new group is being named. */
  groupId?: string;
}

interface GroupNameDialogProps {
  /** An existing group, or the initial members of a new one. */
  group: Partial<AppGroup>;
  onCreate?: (groupId: string) => void;
  onClose: () => void;
}

export function GroupNameDialog({ group, onCreate, onClose }: GroupNameDialogProps): ReactElement {
  const t = useTranslator('drawer');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const otherGroups = useSelector(selectAppGroups).filter(({ id }) => id !== group.id);

  function saveGroup(name: string): void {
    const { id = createId(), appIds = [] } = group;
    dispatch(groupSaved({ group: { id, name, appIds } }));
    if (!group.id) onCreate?.(id);
  }

  return (
    <TextDialog
      title={group.id ? tCommon('rename') : t('group.create')}
      fieldLabel={t('group.name')}
      initialText={group.name}
      maxLength={MAX_NAME_LENGTH}
      validateText={name =>
        otherGroups.some(other => foldText(other.name) === foldText(name)) ? t('group.duplicateName') : null
      }
      onSubmit={saveGroup}
      onClose={onClose}
    />
  );
}

/** A checkbox for the membership of `app` in `group`. `subject` selects which of the two it shows. */
export function MembershipRow({
  group,
  app,
  subject,
}: {
  group: AppGroup;
  app: InstalledApp;
  subject: 'app' | 'group';
}): ReactElement {
  const t = useTranslator('drawer');
  const { runSaga } = useRuntime();
  const resolveApp = useSelector(selectAppResolver);
  const isMember = group.appIds.some(appId => resolveApp(appId)?.id === app.id);
  const appProps = {
    title: app.label,
    subtitle: app.profile === 'work' ? t('tab.work') : undefined,
    leading: <AppIcon appId={app.id} size={36} />,
  };
  return (
    <CheckRow
      {...(subject === 'app' ? appProps : { title: group.name })}
      role="checkbox"
      isChecked={isMember}
      onPress={() => runSaga(setGroupMembership, group, app, !isMember)}
    />
  );
}

interface GroupEditorProps extends GroupEditorState {
  onChange: (state: GroupEditorState | null) => void;
  onCreate: (groupId: string) => void;
}

export function GroupEditor({ step, groupId, onChange, onCreate }: GroupEditorProps): ReactElement {
  const t = useTranslator('drawer');
  const tHome = useTranslator('home');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const { runSaga } = useRuntime();
  const apps = useSelector(selectSortedApps);
  const groups = useSelector(selectAppGroups);
  const groupIndex = groups.findIndex(({ id }) => id === groupId);
  const group = groups[groupIndex];
  const onClose = (): void => onChange(null);

  if (!group || step === 'name') return <GroupNameDialog group={group ?? {}} onCreate={onCreate} onClose={onClose} />;
  if (step === 'apps') {
    return (
      <Sheet
        isFullHeight
        title={group.name}
        onClose={onClose}
        footer={<Button label={tCommon('done')} onPress={onClose} />}
      >
        <FlashList
          data={apps}
          contentContainerStyle={{ paddingHorizontal: 6 }}
          renderItem={({ item }) => <MembershipRow group={group} app={item} subject="app" />}
        />
      </Sheet>
    );
  }
  const moveActions = [
    { label: tHome('action.moveLeft'), icon: ArrowLeft, index: groupIndex - 1 },
    { label: tHome('action.moveRight'), icon: ArrowRight, index: groupIndex + 1 },
  ]
    .filter(({ index }) => index in groups)
    .map(({ index, ...action }) => ({ ...action, onPress: () => dispatch(groupSaved({ group, index })) }));
  const actions = [
    { label: t('group.chooseApps'), icon: ListChecks, onPress: () => onChange({ step: 'apps', groupId }) },
    { label: tCommon('rename'), icon: Pencil, onPress: () => onChange({ step: 'name', groupId }) },
    ...moveActions,
    { label: t('group.delete'), icon: Trash, isDestructive: true, onPress: () => runSaga(deleteGroup, group) },
  ];
  return <ActionSheet title={group.name} actions={actions} onClose={onClose} />;
}
