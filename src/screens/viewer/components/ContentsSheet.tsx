import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { OutlineEntry } from '../../../../contracts/viewer';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import type { ViewerPage } from '../hooks/useViewerPage';
import { CardRow } from './CardRow';

const INDENT_WIDTH = 16;
const MAX_INDENT_LEVEL = 4;
/** A longer outline is virtualized, in a sheet of full height. */
const MAX_FITTED_ENTRY_COUNT = 15;

export function ContentsSheet({
  page: { connection, state },
  onClose,
}: {
  page: ViewerPage;
  onClose: () => void;
}): ReactElement {
  const t = useTranslator('viewer');
  const { formatNumber } = useFormatter();
  const { layout, outline = [] } = state;
  const topLevel = outline.reduce((minimum, { level }) => Math.min(minimum, level), Infinity);
  const isLong = outline.length > MAX_FITTED_ENTRY_COUNT;

  function renderEntry({ title, level, position }: OutlineEntry, index: number): ReactElement {
    return (
      <CardRow index={index} rowCount={outline.length}>
        <Pressable
          role="button"
          className="mx-3.5 min-h-12 flex-row items-center gap-3 py-2.5 active:opacity-60"
          style={{ paddingLeft: Math.min(level - topLevel, MAX_INDENT_LEVEL) * INDENT_WIDTH }}
          onPress={() => {
            onClose();
            connection.postMessage({ type: 'setPosition', position });
          }}
        >
          <Text weight={level === topLevel ? 'medium' : 'regular'} numberOfLines={3} className="flex-1">
            {title}
          </Text>
          {layout === 'pages' && <Text tone="muted">{formatNumber(position.sectionIndex + 1)}</Text>}
        </Pressable>
      </CardRow>
    );
  }

  return (
    <Sheet isFullHeight={isLong} title={t('contents')} onClose={onClose}>
      {isLong ? (
        <FlashList
          data={outline}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
          renderItem={({ item, index }) => renderEntry(item, index)}
        />
      ) : (
        <View>
          {outline.map((entry, index) => (
            <Fragment key={index}>{renderEntry(entry, index)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}
