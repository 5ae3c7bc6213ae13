import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { DocumentViewProps, ViewerServices } from '../../../src/services/viewer';
import type { FakePhone } from '../../fakes';

/** Returns an iframe that exchanges messages with the viewer page as react-native-webview does. */
export function createDocumentFrame({ documents, fileSystem }: FakePhone): ViewerServices['DocumentView'] {
  return function DocumentFrame({ path, ref, onLoad, onMessage, onCrash }: DocumentViewProps): ReactElement {
    const frameRef = useRef<HTMLIFrameElement>(null);
    useImperativeHandle(
      ref,
      () => ({
        postMessage: data =>
          void frameRef.current?.contentDocument?.dispatchEvent(new MessageEvent('message', { data })),
      }),
      [],
    );
    useEffect(() => documents.rendererCrashes.subscribe(onCrash), [onCrash]);

    async function connectPage(): Promise<void> {
      const frameWindow = frameRef.current?.contentWindow as typeof window;
      Object.assign(frameWindow, {
        ReactNativeWebView: { postMessage: (json: string) => queueMicrotask(() => onMessage(json)) },
      });
      const bytes = (await fileSystem.readBytes(path)) as Uint8Array<ArrayBuffer>;
      // The URL belongs to the frame, so it is revoked with it.
      if (frameRef.current) onLoad(frameWindow.URL.createObjectURL(new Blob([bytes])));
    }

    return (
      <iframe
        ref={frameRef}
        title="Document"
        src="/viewer/index.html"
        sandbox="allow-scripts allow-same-origin"
        allow="autoplay; fullscreen"
        style={{ flex: 1, minHeight: 0, border: 0 }}
        onLoad={() => void connectPage().catch(onCrash)}
      />
    );
  };
}
