import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { usePermission } from '../../../components/hooks/usePermission';
import { Icon } from '../../../components/Icon';
import { ListRow, ListSection } from '../../../components/List';
import { OPTIONAL_PERMISSIONS, type OptionalPermission } from '../permissions';

function PermissionRow({ permission, icon, color }: OptionalPermission): ReactElement {
  const t = useTranslator('onboarding');
  const tPermissions = useTranslator('permissions');
  const { isGranted, requestAccess } = usePermission(permission);
  const status = isGranted ? (
    <View accessible role="img" aria-label={t('permissions.granted')} className="px-4">
      <Icon icon={CircleCheck} color="positive" size={24} />
    </View>
  ) : (
    <Chip label={tPermissions('allow')} />
  );
  return (
    <ListRow
      title={t(`permissions.name.${permission}`)}
      subtitle={t(`permissions.reason.${permission}`)}
      icon={icon}
      iconColor={color}
      trailing={status}
      onPress={isGranted ? undefined : requestAccess}
    />
  );
}

export function PermissionList(): ReactElement {
  return (
    <ListSection>
      {OPTIONAL_PERMISSIONS.map(entry => (
        <PermissionRow key={entry.permission} {...entry} />
      ))}
    </ListSection>
  );
}
