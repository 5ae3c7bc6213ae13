import type { HostMessage, PageMessage } from '../contracts/viewer';

/** Injected by react-native-webview. */
declare const ReactNativeWebView: { postMessage: (json: string) => void };

export function postToHost(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToHost(listener: (message: HostMessage) => void): () => void {
  const handleEvent = (event: Event): void => listener(JSON.parse((event as MessageEvent<string>).data) as HostMessage);
  document.addEventListener('message', handleEvent);
  return () => document.removeEventListener('message', handleEvent);
}

export function requestPassword(isRetry: boolean): Promise<string> {
  return new Promise(resolve => {
    const unsubscribe = subscribeToHost(message => {
      if (message.type !== 'submitPassword') return;
      unsubscribe();
      resolve(message.password);
    });
    postToHost({ type: 'passwordRequired', isRetry });
  });
}
