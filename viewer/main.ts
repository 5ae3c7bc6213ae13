import type { Appearance, HostMessage, PageReply, Position } from '../contracts/viewer';
import { INTERNAL_LINK_EVENT } from './dom';
import { getFailure } from './errors';
import { postToHost, subscribeToHost } from './host';
import { ViewerSession } from './session';

const session = new ViewerSession();

function applyAppearance({ colors, isDark, textScale, systemFontScale }: Appearance): void {
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
  style.colorScheme = isDark ? 'dark' : 'light';
  style.setProperty('--text-scale', String(textScale));
  style.setProperty('--system-font-scale', String(systemFontScale));
}

async function sendReply(requestId: number, reply: Promise<PageReply>): Promise<void> {
  postToHost({ type: 'replied', requestId, ...(await reply) });
}

async function handleMessage(message: HostMessage): Promise<void> {
  switch (message.type) {
    case 'open':
      return session.openDocument(message);
    case 'setAppearance':
      return session.preservePosition(() => applyAppearance(message));
    case 'setPosition':
      return session.setPosition(message.position);
    case 'goToNumber':
      return session.goToNumber(message.number);
    case 'setReadingView':
      return session.setReadingView(message.isReadingView);
    case 'findText':
      return session.findText(message.query);
    case 'moveMatch':
      return session.moveMatch(message.step);
    case 'clearSentence':
      return session.clearSentence();
    case 'moveSentence':
      return sendReply(message.requestId, session.moveSentence(message.step));
    case 'getText':
      return sendReply(message.requestId, session.getText(message.maxLength));
  }
}

subscribeToHost(message => {
  handleMessage(message).catch((error: unknown) => {
    console.warn(`${message.type} failed`, error);
    postToHost({ type: 'failed', failure: getFailure(error) ?? 'corrupt' });
  });
});
document.addEventListener(
  INTERNAL_LINK_EVENT,
  event => void session.setPosition((event as CustomEvent<Position>).detail),
);
