import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { getHiddenProps } from '../../../components/launcher/accessibility';
import { TOOLS_PAGE } from '../hooks/useHomeNavigation';
import { loadToolsPage } from '../registry';
import { PagerSlot } from './HomePage';

interface ToolsSlotProps {
  pageWidth: number;
  pagePosition: SharedValue<number>;
  isCurrent: boolean;
  /** Edit mode shows the edges of the adjacent pages, and Tools is not editable. */
  isConcealed: boolean;
}

export const ToolsSlot = memo(function ToolsSlot({
  isCurrent,
  isConcealed,
  ...slotProps
}: ToolsSlotProps): ReactElement {
  const ToolsPage = loadToolsPage();
  return (
    <PagerSlot {...slotProps} page={TOOLS_PAGE}>
      <View
        {...getHiddenProps(!isCurrent)}
        collapsable={false}
        className={`flex-1 ${isConcealed ? 'pointer-events-none opacity-0' : 'pointer-events-auto opacity-100'}`}
      >
        <ToolsPage isVisible={isCurrent} />
      </View>
    </PagerSlot>
  );
});
