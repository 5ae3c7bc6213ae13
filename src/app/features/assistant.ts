import { assistantModule } from '../../assistant';
import { historyPreloadModule } from '../../assistant/historyPreload';
import { quotaModule } from '../../store/cloud/slice';
import { conversationsModule } from '../../store/conversations/sagas';
import { sessionModule } from '../../store/conversations/sessionSagas';
import { speechSlice } from '../../store/speech/slice';
import type { Feature } from './types';

export const assistantFeature: Feature = {
  storeModules: [
    assistantModule,
    historyPreloadModule,
    conversationsModule,
    sessionModule,
    quotaModule,
    { slice: speechSlice },
  ],
  screens: {
    Voice: {
      getComponent: () => require('../../screens/voice/VoiceScreen').VoiceScreen,
      options: { presentation: 'transparentModal', animation: 'fade' },
    },
    Help: { getComponent: () => require('../../screens/help/HelpScreen').HelpScreen },
    Chat: { getComponent: () => require('../../screens/chat/ChatScreen').ChatScreen },
    Conversations: {
      getComponent: () => require('../../screens/conversations/ConversationsScreen').ConversationsScreen,
    },
  },
};
