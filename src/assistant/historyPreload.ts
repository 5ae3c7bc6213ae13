import { takeLeading } from 'typed-redux-saga';
import { conversationsBinding } from '../store/conversations/slice';
import { getPersister } from '../store/persistence/sagas';
import type { StoreModule } from '../store/types';
import { assistantOpened } from './slice';

/** Reads the conversation list while the user speaks or types, so that the first reply does not wait for it. */
export const historyPreloadModule: StoreModule = {
  *saga() {
    const { loadBindings } = yield* getPersister();
    // After a failure, the turn reads again and reports it.
    yield* takeLeading(assistantOpened, () => loadBindings([conversationsBinding]).catch(() => null));
  },
};
