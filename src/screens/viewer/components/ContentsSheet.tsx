import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import type { ViewerPage } from '../hooks/useViewerPage';

const INDENT_WIDTH = 16;
const MAX_INDENT_LEVEL = 4;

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
  return (
    <Sheet isFullHeight title={t('contents')} onClose={onClose}>
      <FlashList
        data={outline}
        renderItem={({ item: { title, level, position } }) => (
          <Pressable
            role="button"
            className="mx-5 min-h-12 flex-row items-center gap-3 border-t border-separator py-2.5 active:opacity-60"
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
        )}
      />
    </Sheet>
  );
}
