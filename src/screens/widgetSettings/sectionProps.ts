import type { ConfigurableType, WidgetConfig } from '../../domain/widgets/configs';

export interface SectionProps<Type extends ConfigurableType> {
  itemId: string;
  config: WidgetConfig<Type>;
  /** Saves `changes` at once. */
  onChange: (changes: Partial<WidgetConfig<Type>>) => void;
}
