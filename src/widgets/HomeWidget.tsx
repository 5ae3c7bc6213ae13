import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { clampNumber } from '../domain/numbers';
import { type Size } from '../domain/widgets/fitting';
import { FailureNotice, WidgetGates } from './components/states';
import { WidgetContext, type WidgetEnvironment, type WidgetSource } from './context';
import { loadDefinition } from './registry';
import { useWidgetName } from './sizing';
import type { WidgetDefinition } from './types';

interface HomeWidgetProps extends Size {
  item: WidgetSource;
  /** A hidden widget keeps its content and schedules no refresh. */
  isVisible: boolean;
  isPreview?: boolean;
  allowsExample?: boolean;
}

const FAILURE_DEFINITION: WidgetDefinition = { icon: TriangleAlert, color: 'warning', Content: () => null };

/** Renders the widget, or `fallback` in its place. */
function WidgetScope({
  item,
  width,
  height,
  isVisible,
  isPreview = false,
  allowsExample = false,
  fallback,
}: HomeWidgetProps & { fallback?: ReactNode }): ReactElement {
  const definition = fallback ? FAILURE_DEFINITION : loadDefinition(item.ref);
  const name = useWidgetName(item);
  const environment = useMemo((): WidgetEnvironment => {
    const padding = clampNumber(Math.round(Math.min(width * 0.085, height * 0.13)), 8, 16);
    const contentSize = {
      width: Math.floor(width - 2 * Math.max(padding, width > 90 ? 10 : 0)),
      height: Math.floor(height - 2 * padding),
    };
    return { ...contentSize, cardSize: { width, height }, item, name, definition, isVisible, isPreview, allowsExample };
  }, [allowsExample, definition, height, isPreview, isVisible, item, name, width]);

  return (
    <WidgetContext value={environment}>
      {fallback ?? (
        <WidgetGates>
          <definition.Content />
        </WidgetGates>
      )}
    </WidgetContext>
  );
}

/** Draws a widget at `width` by `height` dp. An error in its module or its rendering stays within its card. */
export const HomeWidget = memo(function HomeWidget(props: HomeWidgetProps): ReactElement {
  const { item, width, height, isPreview } = props;
  return (
    <View testID={`${isPreview ? 'preview' : 'widget'}-${item.ref}`} style={{ width, height }}>
      <ErrorBoundary
        renderFallback={retryRender => <WidgetScope {...props} fallback={<FailureNotice onRetry={retryRender} />} />}
      >
        <WidgetScope {...props} />
      </ErrorBoundary>
    </View>
  );
});
