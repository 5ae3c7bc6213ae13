import type { CardAction } from '../domain/assistantResult';
import type { SystemSettingsPage } from '../services/core/system';
import type { Route } from '../store/navigation/routes';

/** Returns a card button that opens one of Nimbo's screens. */
export function createNavigationAction(label: string, route: Route): CardAction {
  return { label, command: { intent: 'link.route', slots: { route } } };
}

/** Returns a card button that opens a page of the system settings. */
export function createSystemSettingsAction(label: string, page: SystemSettingsPage): CardAction {
  return { label, command: { intent: 'link.systemSettings', slots: { page } } };
}
