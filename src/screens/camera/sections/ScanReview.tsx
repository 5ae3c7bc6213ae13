import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import Crop from 'lucide-react-native/icons/crop';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { DeleteDialog } from '../../../components/files/DeleteDialog';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useBackHandler } from '../../../components/hooks/useWindow';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Toolbar } from '../../../components/Toolbar';
import type { Quad } from '../../../domain/scanner/geometry';
import { PAGE_FILTERS, pageChanged, pageMovedEarlier, type ScanPage } from '../../../store/camera/slice';
import { PagePreview, PageThumbnail } from '../components/PageImages';
import { SaveBar } from '../components/SaveBar';
import { ThumbnailStrip } from '../components/ThumbnailStrip';
import { removePages } from '../scan/sagas';
import { CornerEditor } from './CornerEditor';

interface ScanReviewProps {
  /** Not empty. The last page is shown first. */
  pages: ScanPage[];
  startsWithCorners: boolean;
  onClose: () => void;
}

export function ScanReview({ pages, startsWithCorners, onClose }: ScanReviewProps): ReactElement {
  const t = useTranslator('camera');
  const tCommon = useTranslator('common');
  const { runSaga } = useRuntime();
  const dispatch = useDispatch();
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const [isAdjusting, setIsAdjusting] = useState(startsWithCorners);
  const [removal, setRemoval] = useState<{ title: string; pages: ScanPage[] }>();
  const index = Math.min(requestedIndex, pages.length - 1);
  const page = pages[index]!;
  const getPageTitle = (pageIndex: number): string => t('pageTitle', { number: pageIndex + 1, total: pages.length });
  const changePage = (changes: Partial<ScanPage>): void => void dispatch(pageChanged({ ...page, ...changes }));
  useBackHandler(true, isAdjusting ? () => setIsAdjusting(false) : onClose);

  function applyCorners(corners: Quad): void {
    changePage({ corners });
    setIsAdjusting(false);
  }

  function movePageEarlier(): void {
    dispatch(pageMovedEarlier(index));
    setRequestedIndex(index - 1);
  }

  if (isAdjusting) return <CornerEditor page={page} onApply={applyCorners} />;
  return (
    <Screen
      title={getPageTitle(index)}
      headerActions={
        <IconButton icon={FileX} label={t('discard')} onPress={() => setRemoval({ title: t('discardTitle'), pages })} />
      }
      footer={<SaveBar onAddPage={onClose} />}
    >
      <PagePreview key={page.id} page={page} />
      <ThumbnailStrip
        items={pages}
        selectedIndex={index}
        getLabel={(_page, pageIndex) => getPageTitle(pageIndex)}
        renderThumbnail={item => <PageThumbnail page={item} />}
        onSelect={setRequestedIndex}
      />
      <View className="px-4">
        <SegmentedControl
          label={t('filterLabel')}
          options={PAGE_FILTERS.map(value => ({ value, label: t(`filter.${value}`) }))}
          value={page.filter}
          onChange={filter => changePage({ filter })}
        />
      </View>
      <Toolbar
        actions={[
          { label: t('corners'), icon: Crop, onPress: () => setIsAdjusting(true) },
          {
            label: t('rotate'),
            icon: RotateCw,
            onPress: () => changePage({ quarterTurnCount: (page.quarterTurnCount + 1) % 4 }),
          },
          { label: t('moveEarlier'), icon: ArrowLeftToLine, isDisabled: index === 0, onPress: movePageEarlier },
          {
            label: tCommon('delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setRemoval({ title: t('deletePageTitle', { number: index + 1 }), pages: [page] }),
          },
        ]}
      />
      {removal && (
        <DeleteDialog
          title={removal.title}
          onConfirm={() =>
            runSaga(
              removePages,
              removal.pages.map(({ id }) => id),
            )
          }
          onClose={() => setRemoval(undefined)}
        />
      )}
    </Screen>
  );
}
