import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../components/hooks/useLocalization';
import { usePermission } from '../../components/hooks/usePermission';
import { usePersisted } from '../../components/hooks/usePersisted';
import { useRuntime } from '../../components/hooks/useRuntime';
import { IconBadge } from '../../components/Icon';
import type { Permission } from '../../services/core/permissions';
import type { PersistenceBinding } from '../../store/persistence/bindings';
import { loadPersisted } from '../../store/persistence/sagas';
import { useWidget } from '../context';
import { Card, Header } from './frame';
import { WidgetText } from './WidgetText';

interface NoticeProps {
  /** Defaults to the widget's name. */
  title?: string;
  /** Names what `onPress` does. */
  actionLabel: string;
  backdrop?: ReactNode;
  onPress?: () => void;
}

function ExampleBadge(): ReactElement {
  const t = useTranslator('widgets');
  return (
    <View className="absolute -top-2 right-4 rounded-full bg-violet px-2 py-px">
      <WidgetText size={10} weight="semibold">
        {t('example.badge')}
      </WidgetText>
    </View>
  );
}

/** An empty, permission or error state. */
export function Notice({ title, actionLabel, backdrop, onPress }: NoticeProps): ReactElement {
  const { definition, name, width, height, allowsExample } = useWidget();
  if (allowsExample && definition.Example) {
    return (
      <>
        <definition.Example />
        <ExampleBadge />
      </>
    );
  }
  const isStacked = height >= 96;
  const badgeSize = isStacked ? Math.min(48, height * 0.3) : Math.min(36, width * 0.2);
  const hasBadge = isStacked || width >= 130;
  const textWidth = width - (hasBadge && !isStacked ? badgeSize + 8 : 0);
  const lineCount = height >= 56 ? 2 : 1;
  const alignment = isStacked ? 'text-center' : 'text-left';
  return (
    <Card
      backdrop={backdrop}
      onPress={onPress}
      className={`items-center justify-center gap-2 ${isStacked ? 'flex-col' : 'flex-row'}`}
    >
      {hasBadge && <IconBadge icon={definition.icon} color={definition.color} size={badgeSize} />}
      <View style={{ maxWidth: textWidth }}>
        <WidgetText
          size={textWidth < 100 ? 11 : textWidth < 130 ? 13 : 15}
          fitWidth={lineCount === 1 ? textWidth : undefined}
          numberOfLines={2}
          weight="semibold"
          className={alignment}
        >
          {title ?? name}
        </WidgetText>
        <WidgetText
          size={12}
          fitWidth={textWidth}
          weight="medium"
          tone={onPress ? 'link' : 'muted'}
          className={alignment}
        >
          {actionLabel}
        </WidgetText>
      </View>
    </Card>
  );
}

export function FailureNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useTranslator('widgets');
  return <Notice title={t('state.failed')} actionLabel={t('state.retry')} onPress={onRetry} />;
}

/** Stands in for data that is loading or has failed to load. */
export function PendingCard({
  hasFailed,
  refreshData,
}: {
  hasFailed?: boolean;
  refreshData?: () => void;
}): ReactElement {
  if (hasFailed && refreshData) return <FailureNotice onRetry={refreshData} />;
  return (
    <Card className="gap-2">
      <Header />
      <View testID="pending-widget" className="h-4 w-2/3 rounded-full bg-control" />
    </Card>
  );
}

function PermissionGate({ permission, children }: { permission: Permission; children: ReactNode }): ReactNode {
  const t = useTranslator('permissions');
  const { isGranted, requestAccess } = usePermission(permission);
  if (isGranted === undefined) return <PendingCard />;
  return isGranted ? (
    children
  ) : (
    <Notice title={t(`name.${permission}`)} actionLabel={t('allow')} onPress={requestAccess} />
  );
}

function BindingGate({ binding, children }: { binding: PersistenceBinding; children: ReactNode }): ReactNode {
  const { runSaga } = useRuntime();
  const status = usePersisted(binding);
  if (status === 'loaded') return children;
  return <PendingCard hasFailed={status === 'failed'} refreshData={() => runSaga(loadPersisted, binding)} />;
}

/** Renders `children` once the widget has its permission and its stored data. */
export function WidgetGates({ children }: { children: ReactNode }): ReactNode {
  const { permission, binding } = useWidget().definition;
  const content = binding ? <BindingGate binding={binding}>{children}</BindingGate> : children;
  return permission ? <PermissionGate permission={permission}>{content}</PermissionGate> : content;
}
