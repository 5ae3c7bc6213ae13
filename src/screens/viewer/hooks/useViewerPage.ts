import { useEffect, useEffectEvent, useMemo, useReducer, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import type { HostMessage } from '../../../../contracts/viewer';
import { useFormatter } from '../../../components/hooks/useLocalization';
import { useServices } from '../../../components/hooks/useRuntime';
import { useSelectorWith } from '../../../components/hooks/useSelectorWith';
import { useTheme } from '../../../components/theme/theme';
import type { DocumentViewHandle, DocumentViewProps } from '../../../services/viewer';
import { getDocumentName, type ViewerFailure } from '../../../store/documents/sagas';
import {
  bookmarkSaved,
  readerPreferencesChanged,
  selectBookmark,
  selectReaderPreferences,
  type Bookmark,
  type DocumentLocator,
} from '../../../store/documents/slice';
import { createPageConnection, type PageConnection } from '../../../store/viewer/pageConnection';
import { reducePageState, type PageAction, type PageState } from '../../../store/viewer/pageState';

const BOOKMARK_DELAY_MS = 600;

export interface ViewerPage {
  state: PageState;
  dispatchAction: (action: PageAction) => void;
  connection: PageConnection;
  isReadingView: boolean;
  setReadingView: (isReadingView: boolean) => void;
  viewProps: DocumentViewProps;
}

/** Saves the position once scrolling has paused, and when the screen closes. */
function useSavedBookmark({
  documentKey,
  position,
  isReadingView,
}: Omit<Bookmark, 'position'> & Partial<Bookmark>): void {
  const { clock } = useServices();
  const dispatch = useDispatch();
  const saveBookmark = useEffectEvent(() => {
    if (position) dispatch(bookmarkSaved({ documentKey, position, isReadingView }));
  });
  useEffect(() => clock.scheduleTimeout(() => saveBookmark(), BOOKMARK_DELAY_MS), [clock, position, isReadingView]);
  useEffect(() => () => saveBookmark(), []);
}

/** Opens a document in the viewer page at its last position, and keeps the page in the app's theme. */
export function useViewerPage(
  locator: DocumentLocator,
  size: number,
  onFailure: (failure: ViewerFailure) => void,
): ViewerPage {
  const dispatch = useDispatch();
  const { locale } = useFormatter();
  const { colors, isDark } = useTheme();
  const { textScale } = useSelector(selectReaderPreferences);
  const { path, mimeType, entryPaths = [] } = locator;
  const fileName = getDocumentName(locator);
  // The key has no directory, so that a file keeps its position when it is moved or shared again.
  const documentKey = [size, fileName, ...entryPaths].join('/');
  const bookmark = useSelectorWith(selectBookmark, documentKey);
  const [isReadingView, setIsReadingView] = useState(bookmark?.isReadingView ?? false);
  const [documentUrl, setDocumentUrl] = useState<string>();
  const [state, dispatchAction] = useReducer(reducePageState, {});
  const viewRef = useRef<DocumentViewHandle>(null);

  const connection = useMemo(
    () =>
      createPageConnection(
        json => viewRef.current?.postMessage(json),
        message => {
          if (message.type === 'failed') onFailure(message.failure);
          else if (message.type === 'textScaleChanged')
            dispatch(readerPreferencesChanged({ textScale: message.textScale }));
          else dispatchAction(message);
        },
      ),
    [dispatch, onFailure],
  );

  useEffect(() => {
    const systemFontScale = PixelRatio.getFontScale();
    if (documentUrl) connection.postMessage({ type: 'setAppearance', colors, isDark, textScale, systemFontScale });
  }, [colors, connection, documentUrl, isDark, textScale]);

  const createOpenMessage = useEffectEvent((url: string): HostMessage => ({
    type: 'open',
    documentUrl: url,
    fileName,
    mimeType,
    entryPaths,
    locale,
    isReadingView,
    position: bookmark?.position,
  }));
  useEffect(() => {
    if (documentUrl) connection.postMessage(createOpenMessage(documentUrl));
  }, [connection, documentUrl]);

  // A preview may not reach the saved position, so nothing is saved until the whole document is loaded.
  useSavedBookmark({ documentKey, isReadingView, position: state.outline && state.position });

  return {
    state,
    dispatchAction,
    connection,
    isReadingView,
    setReadingView(isEnabled) {
      setIsReadingView(isEnabled);
      connection.postMessage({ type: 'setReadingView', isReadingView: isEnabled });
    },
    viewProps: {
      path,
      ref: viewRef,
      onLoad: setDocumentUrl,
      onMessage: connection.receiveJson,
      onCrash: () => onFailure('crashed'),
    },
  };
}
