import { put, type SagaGenerator } from 'typed-redux-saga';
import { onboardingCompleted } from '../../../src/store/onboarding/slice';
import { flushPersisted } from '../../../src/store/persistence/sagas';
import type { FakePhone } from '../../fakes';
import { PERMISSIONS } from '../../fakes/core/permissions';
import { addCommunicationSamples } from './communication';
import { addLauncherSamples } from './launcher';
import { addScheduleSamples } from './schedule';
import { addToolsSamples } from './tools';

/** `new` starts at onboarding, `empty` is the state right after it, and `sample` is a phone in everyday use. */
export type SetupName = 'new' | 'empty' | 'sample';

const SAMPLE_SAGAS: ((phone: FakePhone) => SagaGenerator<void>)[] = [
  addCommunicationSamples,
  addScheduleSamples,
  addToolsSamples,
  addLauncherSamples,
];

export function* applySetup(phone: FakePhone, setup: SetupName): SagaGenerator<void> {
  if (setup === 'new') return;
  yield* put(onboardingCompleted());
  if (setup === 'sample') {
    phone.permissions.grantPermissions(PERMISSIONS.filter(permission => permission !== 'accessibility'));
    for (const addSamples of SAMPLE_SAGAS) yield* addSamples(phone);
  }
  yield* flushPersisted();
}
