import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import type { Permission } from '../services/core/permissions';
import type { PersistenceBinding } from '../store/persistence/bindings';
import { loadPersisted } from '../store/persistence/sagas';
import { Button } from './Button';
import { useTranslator } from './hooks/useLocalization';
import { usePermission } from './hooks/usePermission';
import { usePersisted } from './hooks/usePersisted';
import { useRuntime } from './hooks/useRuntime';
import { EmptyState, ErrorState, LoadingState } from './States';

interface PermissionGateProps {
  permission: Permission;
  icon?: LucideIcon;
  children: ReactNode;
}

/** Renders `children` once `permission` is granted, and until then the reason with a button that requests it. */
export function PermissionGate({ permission, icon = ShieldCheck, children }: PermissionGateProps): ReactNode {
  const t = useTranslator('permissions');
  const { isGranted, requestAccess } = usePermission(permission);
  if (isGranted === undefined) return <LoadingState />;
  if (isGranted) return children;
  return (
    <EmptyState icon={icon} title={t(`name.${permission}`)} message={t(`reason.${permission}`)}>
      <Button label={t('allow')} onPress={requestAccess} />
    </EmptyState>
  );
}

/** Renders `children` once the records of `binding` are in the store. */
export function PersistedGate({ binding, children }: { binding: PersistenceBinding; children: ReactNode }): ReactNode {
  const t = useTranslator('common');
  const { runSaga } = useRuntime();
  const status = usePersisted(binding);
  if (status === 'failed')
    return <ErrorState message={t('loadFailed')} onRetry={() => runSaga(loadPersisted, binding)} />;
  return status === 'loaded' ? children : <LoadingState />;
}
