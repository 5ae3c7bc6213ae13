export const dictation = {
  stop: 'Stop listening',
  listening: 'Listening…',
};
