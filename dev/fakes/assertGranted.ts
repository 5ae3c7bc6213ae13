import type { Permission } from '../../src/services/core/permissions';
import type { FakePermissions } from './core/permissions';

/** Throws where Android throws a `SecurityException`. */
export function assertGranted({ statuses }: FakePermissions, permission: Permission): void {
  if (statuses.get()[permission] !== 'granted') throw new Error(`permission ${permission} is not granted`);
}
