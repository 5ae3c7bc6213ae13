import { assistantModule } from '../../assistant';
import { quotaModule } from '../../store/cloud/slice';
import { conversationsModule } from '../../store/conversations/sagas';
import { sessionModule } from '../../store/conversations/sessionSagas';
import { speechSlice } from '../../store/speech/slice';
import type { Feature } from './types';

export const assistantFeature: Feature = {
  storeModules: [assistantModule, conversationsModule, sessionModule, quotaModule, { slice: speechSlice }],
};
