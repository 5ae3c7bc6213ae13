import { selectPlan, type Entitlement, type EntitlementRepository } from '../../../server/purchases/repository';
import { updateUser, type MemoryState, type Synchronous } from './state';

export function createMemoryEntitlements(state: MemoryState): Synchronous<EntitlementRepository> {
  const { entitlements } = state;

  function storeEntitlement(entitlement: Entitlement): Entitlement {
    const { id, userId } = entitlement;
    entitlements.set(id, entitlement);
    if (userId !== null) {
      updateUser(state, userId, () => selectPlan([...entitlements.values()].filter(item => item.userId === userId)));
    }
    return entitlement;
  }

  return {
    findEntitlement: id => entitlements.get(id),
    saveEntitlement(update) {
      const stored = entitlements.get(update.id);
      const isLocked = stored && (stored.isRevoked || (stored.userId ?? update.userId) !== update.userId);
      return isLocked ? stored : storeEntitlement({ ...update, isRevoked: false });
    },
    revokeEntitlement(id, now) {
      const stored = entitlements.get(id);
      if (stored) {
        const expiresAt = Math.min(stored.expiresAt ?? now, now);
        storeEntitlement({ ...stored, isRevoked: true, nextCheckAt: null, expiresAt });
      }
    },
    scheduleCheck(id, nextCheckAt) {
      const stored = entitlements.get(id);
      if (stored && !stored.isRevoked) {
        storeEntitlement({ ...stored, nextCheckAt });
      }
    },
    listDueEntitlements: (now, limit) =>
      [...entitlements.values()]
        .filter(({ userId, nextCheckAt }) => userId !== null && (nextCheckAt ?? Infinity) <= now)
        .sort((a, b) => a.nextCheckAt! - b.nextCheckAt!)
        .slice(0, limit),
  };
}
