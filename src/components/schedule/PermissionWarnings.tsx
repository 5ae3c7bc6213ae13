import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { isPending, type ScheduledItem } from '../../domain/schedule/item';
import { useTranslator } from '../hooks/useLocalization';
import { usePermission } from '../hooks/usePermission';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { ACCENTS } from '../theme/theme';

function PermissionWarning({
  permission,
}: {
  permission: 'exactAlarms' | 'fullScreenAlarms' | 'notifications';
}): ReactElement | null {
  const t = useTranslator('schedule');
  const tPermissions = useTranslator('permissions');
  const { isGranted, requestAccess } = usePermission(permission);
  if (isGranted !== false) return null;
  return (
    <Pressable
      role="button"
      onPress={requestAccess}
      className="flex-row items-center gap-3 rounded-xl p-3.5 active:opacity-70"
      style={{ backgroundColor: `${ACCENTS.warning}1A` }}
    >
      <Icon icon={TriangleAlert} color="caution" size={20} />
      <View className="flex-1">
        <Text variant="footnote">{t(`warning.${permission}`)}</Text>
        <Text variant="footnote" weight="semibold" tone="link">
          {tPermissions('allow')}
        </Text>
      </View>
    </Pressable>
  );
}

/** Names each missing permission that `items` need, and requests it on a tap. */
export function PermissionWarnings({ items }: { items: ScheduledItem[] }): ReactElement | null {
  const pendingItems = items.filter(isPending);
  if (pendingItems.length === 0) return null;
  return (
    <>
      <PermissionWarning permission="notifications" />
      <PermissionWarning permission="exactAlarms" />
      {pendingItems.some(item => item.kind === 'alarm') && <PermissionWarning permission="fullScreenAlarms" />}
    </>
  );
}
