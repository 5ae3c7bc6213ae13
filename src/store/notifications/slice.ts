import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { listMessages, sortThreads, type ThreadMessage } from '../../domain/messaging/threads';
import type {
  ActiveNotifications,
  MessageThread,
  NotifyingApp,
} from '../../services/communication/notificationListener';

interface NotificationsState {
  isConnected: boolean;
  dottedAppKeys: string[];
  /** Most recent first. */
  threads: MessageThread[];
}

const initialState: NotificationsState = { isConnected: false, dottedAppKeys: [], threads: [] };

export function getAppKey({ packageName, profile }: NotifyingApp): string {
  return `${packageName}#${profile}`;
}

/** Other apps' active notifications. They are never stored. */
export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsListed(state, { payload }: PayloadAction<ActiveNotifications>) {
      const dottedAppKeys = [...new Set(payload.dottedApps.map(getAppKey))].sort();
      if (dottedAppKeys.join() !== state.dottedAppKeys.join()) state.dottedAppKeys = dottedAppKeys;
      state.isConnected = payload.isConnected;
      state.threads = sortThreads(payload.threads);
    },
  },
  selectors: { selectNotifications: state => state, selectMessageThreads: state => state.threads },
});

export const { notificationsListed } = notificationsSlice.actions;
export const { selectNotifications, selectMessageThreads } = notificationsSlice.selectors;

export const messageReceived = createAction<ThreadMessage>('notifications/messageReceived');

/** The `getAppKey` of each app that has a notification dot. */
export const selectDottedAppKeys = createSelector(
  [createSelector([selectNotifications], state => state.dottedAppKeys)],
  (keys): ReadonlySet<string> => new Set(keys),
);

/** Most recent first. */
export const selectUnreadMessages = createSelector([selectMessageThreads], listMessages);
