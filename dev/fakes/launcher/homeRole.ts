import type { HomeRoleService } from '../../../src/services/launcher';
import { requestActivityResult } from '../activities';
import type { BaseFakes } from '../base';
import { convertToAsync, createState, type FakeState } from '../device';

export interface FakeHomeRole extends HomeRoleService {
  isHeld: FakeState<boolean>;
  /** What the user does in the chooser. `blocked` is Android's refusal without a chooser. */
  chooserAnswer: FakeState<'accept' | 'decline' | 'blocked'>;
}

const DECLINE_DELAY_MS = 700;

export function createFakeHomeRole({ clock, device, windows }: BaseFakes): FakeHomeRole {
  const isHeld = device.createDurableState('isHomeRoleHeld', false);
  const chooserAnswer: FakeHomeRole['chooserAnswer'] = createState<'accept' | 'decline' | 'blocked'>('accept');
  return {
    isHeld,
    chooserAnswer,
    checkHomeRole: convertToAsync(isHeld.get),
    requestHomeRole: () =>
      requestActivityResult(windows, 'Default home app', async () => {
        device.logCall('homeRole.requestHomeRole', chooserAnswer.get());
        if (chooserAnswer.get() === 'accept') isHeld.set(true);
        if (chooserAnswer.get() === 'decline') {
          await new Promise<void>(resolve => clock.scheduleTimeout(resolve, DECLINE_DELAY_MS));
        }
        return isHeld.get();
      }),
    openHomeSettings: convertToAsync(() => {
      device.logCall('homeRole.openHomeSettings');
      windows.openExternalScreen({ title: 'Default home app' });
    }),
  };
}
