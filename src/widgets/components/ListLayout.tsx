import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { estimateTextWidth, type Size } from '../../domain/widgets/fitting';
import { useWidget } from '../context';
import { Card, Header, HEADER_HEIGHT, PressArea, type PressAreaProps } from './frame';
import { WidgetText } from './WidgetText';

/** More than the tallest widget shows. */
export const MAX_ROW_COUNT = 14;
const MIN_ROW_HEIGHT = 36;
const PREFERRED_ROW_HEIGHT = 44;
const MAX_ROW_HEIGHT = 56;
const HEADER_GAP = 4;

export interface Row extends Pick<PressAreaProps, 'isChecked' | 'onPress'> {
  key: string;
  title: string;
  subtitle?: string;
  /** A short text at the end of a wide row. */
  detail?: string;
  renderLeading: (size: number) => ReactNode;
}

/** Shows the first rows that fit. It does not scroll, since a vertical swipe belongs to Home. */
export function Rows({ rows, width, height }: Size & { rows: Row[] }): ReactElement {
  const capacity = Math.max(
    1,
    Math.min(Math.floor(height / PREFERRED_ROW_HEIGHT + 0.2), Math.floor(height / MIN_ROW_HEIGHT)),
  );
  const visibleRows = rows.slice(0, capacity);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, Math.floor(height / visibleRows.length));
  const isNarrow = width < 170;
  const titleSize = width < 110 ? 11 : isNarrow ? 13 : 14;
  const leadingSize = Math.min(38, width * 0.22, rowHeight - 8);
  const isWrappable = (text: string): boolean =>
    text.split(' ').every(word => estimateTextWidth(word) * titleSize <= width - leadingSize - 8);
  return (
    <View style={{ width, height }}>
      {visibleRows.map(({ key, title, subtitle, detail, renderLeading, ...pressProps }) => (
        <PressArea
          key={key}
          {...pressProps}
          className={`flex-row items-center ${isNarrow ? 'gap-2' : 'gap-3'}`}
          style={{ height: rowHeight }}
        >
          {renderLeading(leadingSize)}
          <View className="flex-1">
            <WidgetText
              size={titleSize}
              numberOfLines={!subtitle && isWrappable(title) ? 2 : 1}
              weight={subtitle ? 'semibold' : 'medium'}
              tone={pressProps.isChecked ? 'muted' : 'foreground'}
              className={pressProps.isChecked ? 'line-through' : 'no-underline'}
            >
              {title}
            </WidgetText>
            {subtitle ? (
              <WidgetText size={isNarrow ? 11 : 12} tone="muted">
                {subtitle}
              </WidgetText>
            ) : null}
          </View>
          {detail !== undefined && width >= 240 && (
            <WidgetText size={12} tone="muted">
              {detail}
            </WidgetText>
          )}
        </PressArea>
      ))}
    </View>
  );
}

interface ListLayoutProps {
  title?: string;
  detail?: string;
  rows: Row[];
  onHeaderPress?: () => void;
}

/** A header above rows. The lowest widgets show one row alone. */
export function ListLayout({ title, detail, rows, onHeaderPress }: ListLayoutProps): ReactElement {
  const { width, height } = useWidget();
  const headerHeight = height >= HEADER_HEIGHT + HEADER_GAP + MIN_ROW_HEIGHT ? HEADER_HEIGHT + HEADER_GAP : 0;
  return (
    <Card>
      {headerHeight > 0 && (
        <PressArea onPress={onHeaderPress} hitSlop={14} style={{ height: headerHeight }}>
          <Header title={title} detail={detail} />
        </PressArea>
      )}
      <Rows rows={rows} width={width} height={height - headerHeight} />
    </Card>
  );
}
