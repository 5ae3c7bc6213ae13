import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../Button';
import { useTranslator } from '../hooks/useLocalization';
import { Icon } from '../Icon';
import { ListRow, ListSection } from '../List';
import { Text } from '../Text';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Gives `children` a tall, unpadded area instead of a scroll view, for a virtualized list. */
  isFullHeight?: boolean;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, isFullHeight = false, footer, children }: SheetProps): ReactElement {
  const t = useTranslator('common');
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} className="justify-end">
      <View
        className={`shrink rounded-t-[28px] bg-background ${isFullHeight ? 'flex-1' : ''}`}
        style={{ marginTop: insets.top + 24, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center py-2 pl-5 pr-2">
          <Text role="heading" variant="header" numberOfLines={2} className="my-2 flex-1">
            {title}
          </Text>
          <IconButton icon={X} color="muted" label={t('close')} onPress={onClose} />
        </View>
        {isFullHeight ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-4 pb-4" keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        )}
        {footer !== undefined && <View className="gap-2 px-4 pb-4 pt-1">{footer}</View>}
      </View>
    </Overlay>
  );
}

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A sheet of actions. It calls `onClose` before the chosen action's `onPress`. */
export function ActionSheet({
  actions,
  ...sheetProps
}: Pick<SheetProps, 'title' | 'onClose'> & { actions: SheetAction[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListSection>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            isDestructive={isDestructive}
            leading={<Icon icon={icon} color={isDestructive ? 'critical' : 'foreground'} size={20} />}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
