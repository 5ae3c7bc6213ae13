export const screen = {
  lockHint: 'To lock the screen with a double tap, turn on Nimbo’s accessibility service.',
  actionFailed: 'The accessibility service didn’t respond. Turn it off and on again.',
  performed: {
    back: 'I went back.',
    lock: 'I locked the screen.',
    recents: 'Here are your recent apps.',
    screenshot: 'I took a screenshot.',
  },
  readingOffTitle: 'Screen reading is off',
  readingOff:
    'I only read the screen when “Read the screen” is on. You’ll find it in Settings › Appearance › Gestures.',
  openSetting: 'Show the setting',
  noSnapshotTitle: 'No screen captured',
  noSnapshot:
    'I have no screen text; I forget it after 10 minutes. Open the app you want, call me with the accessibility button or the assistant gesture, and ask again.',
  noText: 'That screen has no text that I can read.',
  summarize: 'Summarize with AI',
  unknownApp: 'Screen',
  expiryNote: 'Not saved. Forgotten at {{time}}',
  showAll: 'Show all',
  showLess: 'Show less',
  stored: {
    read: 'I read the screen. Its text isn’t kept.',
    summary: 'I summarized the screen. The summary isn’t kept.',
  },
};
