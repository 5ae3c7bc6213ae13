import { put, select, type SagaGenerator } from 'typed-redux-saga';
import { createNavigationAction } from '../commands/cardActions';
import type { CommandResult } from '../commands/types';
import type { Permission } from '../services/core/permissions';
import { getServices } from '../store/effects';
import type { permissionChecked } from '../store/permissions/slice';
import { getTranslator } from '../store/settings/localization';
import { blockedCommandChanged, commandRequested, selectBlockedCommand } from './slice';

const BLOCKED_COMMAND_TIMEOUT_MS = 5 * 60_000;

export function* createPermissionResult(permission: Permission): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('permissions');
  // Google Play requires the disclosure screen before the accessibility settings.
  const action =
    permission === 'accessibility'
      ? createNavigationAction(t('showHow'), { name: 'AccessibilityDisclosure' })
      : { label: t('openSettings'), command: { intent: 'link.permissionSettings', slots: { permission } } };
  return { kind: 'error', title: t(`name.${permission}`), text: t(`reason.${permission}`), actions: [action] };
}

export function* resumeBlockedCommand({ payload }: ReturnType<typeof permissionChecked>): SagaGenerator<void> {
  const { clock } = yield* getServices();
  const blockedCommand = yield* select(selectBlockedCommand);
  if (!payload.isGranted || blockedCommand?.permission !== payload.permission) return;
  yield* put(blockedCommandChanged(null));
  if (clock.getNow() - blockedCommand.blockedAt <= BLOCKED_COMMAND_TIMEOUT_MS)
    yield* put(commandRequested(blockedCommand.command));
}
