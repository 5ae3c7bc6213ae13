import { widgets } from './widgets';

export const widgetNamespaces = { widgets };
