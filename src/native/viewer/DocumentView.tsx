import { useEffect, useImperativeHandle, useRef, type ComponentRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { DocumentViewProps } from '../../services/viewer';
import { NativeDocuments } from '../specs/NativeDocuments';

/** ViewerWebViewClient.kt answers every request to this origin, and refuses all others. */
const ORIGIN = 'https://appassets.androidplatform.net';
const SOURCE = { uri: `${ORIGIN}/viewer/index.html` };

export function DocumentView({ path, ref, onLoad, onMessage, onCrash }: DocumentViewProps): ReactElement {
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);
  const tokenRef = useRef('');
  useImperativeHandle(ref, () => ({ postMessage: json => webViewRef.current?.postMessage(json) }), []);
  useEffect(() => {
    const token = (tokenRef.current = NativeDocuments.grantDocument(path));
    return () => NativeDocuments.revokeDocument(token);
  }, [path]);
  return (
    <WebView
      key={path}
      ref={webViewRef}
      source={SOURCE}
      style={{ backgroundColor: 'transparent' }}
      allowsFullscreenVideo
      domStorageEnabled={false}
      mediaPlaybackRequiresUserAction={false}
      setBuiltInZoomControls={false}
      setSupportMultipleWindows={false}
      // The system font scale would misalign the text layers over rendered pages.
      textZoom={100}
      onLoad={() => onLoad(`${ORIGIN}/document/${tokenRef.current}`)}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}
