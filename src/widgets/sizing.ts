import { useTranslator } from '../components/hooks/useLocalization';
import { isWidgetType, WIDGET_CATALOG, type WidgetSizeLimits } from '../domain/widgets/catalog';
import { isConfigurableType } from '../domain/widgets/configs';
import { parseHostedConfig } from '../domain/widgets/hosted';
import type { WidgetSource } from './context';

export function getWidgetSizeLimits({ ref, config }: WidgetSource): WidgetSizeLimits {
  return isWidgetType(ref) ? WIDGET_CATALOG[ref] : parseHostedConfig(config);
}

export function isWidgetConfigurable({ ref, config }: WidgetSource): boolean {
  return isWidgetType(ref) ? isConfigurableType(ref) : parseHostedConfig(config).isReconfigurable;
}

export function useWidgetName({ ref, config }: WidgetSource): string {
  const t = useTranslator('widgets');
  return isWidgetType(ref) ? t(`name.${ref}`) : parseHostedConfig(config).label || t('unnamed');
}
