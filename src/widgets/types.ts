import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { AccentName } from '../components/theme/theme';
import type { Permission } from '../services/core/permissions';
import type { PersistenceBinding } from '../store/persistence/bindings';

export interface WidgetDefinition {
  icon: LucideIcon;
  color: AccentName;
  /** `Content` is mounted once this is granted. */
  permission?: Permission;
  /** `Content` is mounted once this is loaded. */
  binding?: PersistenceBinding;
  Content: ComponentType;
  /** Replaces the empty and permission states in the picker. */
  Example?: ComponentType;
}
