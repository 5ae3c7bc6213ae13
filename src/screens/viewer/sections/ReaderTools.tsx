import type { LucideIcon } from 'lucide-react-native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileText from 'lucide-react-native/icons/file-text';
import List from 'lucide-react-native/icons/list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { RouteParams } from '../../../store/navigation/routes';
import { selectIsRequestSpoken } from '../../../store/speech/slice';
import { toastShown } from '../../../store/toasts/slice';
import { Bar } from '../components/Bar';
import { ContentsSheet } from '../components/ContentsSheet';
import { PlayerBar } from '../components/PlayerBar';
import { SummarySheet } from '../components/SummarySheet';
import { TextSizeBar } from '../components/TextSizeBar';
import { useReadAloud } from '../hooks/useReadAloud';
import { useSummary } from '../hooks/useSummary';
import type { ViewerPage } from '../hooks/useViewerPage';

/** What the assistant was asked to do with the document. Each new object runs once. */
export type ActionRequest = Pick<RouteParams['Viewer'], 'action'>;

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  tone?: 'foreground' | 'link';
  onPress: () => void;
}

function ToolButton({ icon, label, tone = 'foreground', onPress }: ToolButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      // A label of one word cannot wrap, so its button keeps its width.
      className={`min-h-12 min-w-12 grow items-center gap-1 self-stretch px-0.5 pt-1.5 active:opacity-60 ${label.includes(' ') ? 'shrink' : 'shrink-0'}`}
    >
      <Icon icon={icon} color={tone} />
      <Text variant="caption" weight="medium" tone={tone} numberOfLines={2} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface ReaderToolsProps {
  page: ViewerPage;
  request?: ActionRequest;
  isToolbarHidden: boolean;
}

export function ReaderTools({ page, request, isToolbarHidden }: ReaderToolsProps): ReactElement {
  const t = useTranslator('viewer');
  const dispatch = useDispatch();
  const isRequestSpoken = useSelector(selectIsRequestSpoken);
  const { connection, isReadingView } = page;
  const { layout, outline = [] } = page.state;
  const readAloud = useReadAloud(connection);
  const summary = useSummary(connection);
  const [panel, setPanel] = useState<'contents' | 'summary' | 'textSize' | null>(null);
  const closePanel = (): void => setPanel(null);

  function showSummary(): void {
    setPanel('summary');
    summary.prepareSummary();
  }

  async function toggleReadingView(): Promise<void> {
    const { text } = await connection.sendRequest({ type: 'getText', maxLength: 1 });
    if (text === '' && !isReadingView) dispatch(toastShown({ text: t('noText') }));
    else page.setReadingView(!isReadingView);
  }

  const runRequest = useEffectEvent(({ action }: ActionRequest) => {
    if (action === 'summarize') showSummary();
    else if (isRequestSpoken) readAloud.startReading(0);
    else readAloud.prepareReading();
  });
  useEffect(() => {
    if (request) runRequest(request);
  }, [request]);

  return (
    <>
      {readAloud.status !== 'stopped' && <PlayerBar readAloud={readAloud} />}
      {panel === 'textSize' && <TextSizeBar onClose={closePanel} />}
      {readAloud.status === 'stopped' && panel !== 'textSize' && !isToolbarHidden && (
        <Bar>
          {layout !== 'sheets' && outline.length > 1 && (
            <ToolButton icon={List} label={t('contents')} onPress={() => setPanel('contents')} />
          )}
          {layout === 'pages' && (
            <ToolButton
              icon={isReadingView ? FileText : BookOpenText}
              label={t(isReadingView ? 'pageView' : 'readingView')}
              onPress={() => void toggleReadingView()}
            />
          )}
          {(layout === 'flow' || isReadingView) && (
            <ToolButton icon={ALargeSmall} label={t('textSize')} onPress={() => setPanel('textSize')} />
          )}
          <ToolButton
            icon={Volume2}
            tone="link"
            label={t('speech.readAloud')}
            onPress={() => readAloud.startReading(0)}
          />
          <ToolButton icon={Sparkles} tone="link" label={t('summary.summarize')} onPress={showSummary} />
        </Bar>
      )}
      {panel === 'contents' && <ContentsSheet page={page} onClose={closePanel} />}
      {panel === 'summary' && <SummarySheet summary={summary} onClose={closePanel} />}
    </>
  );
}
