import { createAction } from '@reduxjs/toolkit';

/** Parameters by route name. A feature adds the routes that only it opens by augmenting this interface. */
export interface RouteParams {
  Onboarding: undefined;
  Home: undefined;
  Voice: undefined;
  Chat: { focusesInput?: boolean } | undefined;
  Conversations: undefined;
  Help: undefined;
  Memory: undefined;
  Schedule: undefined;
  AccessibilityDisclosure: undefined;
  /** `path` is absolute. `name` replaces the file name of `path` for a copy that another app shared. */
  Viewer: {
    path: string;
    name?: string;
    mimeType?: string;
    /** Selects an entry of the ZIP file at `path`. */
    entryPaths?: string[];
    action?: 'readAloud' | 'summarize';
  };
  Tools: undefined;
  Files: { directoryPath?: string } | undefined;
  Cleaner: undefined;
  Camera: { mode?: 'photo' | 'video' | 'document' } | undefined;
  Steps: undefined;
  Calculator: undefined;
  Notes: undefined;
  Note: { noteId?: string } | undefined;
  Lists: undefined;
  List: { listId: string };
  Converter: undefined;
  Benchmark: undefined;
  Settings: undefined;
  Backgrounds: undefined;
  WidgetPicker: { pageIndex: number };
  Premium: undefined;
}

export type RouteName = keyof RouteParams;

export type Route = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? { name: Name; params?: RouteParams[Name] }
    : { name: Name; params: RouteParams[Name] };
}[RouteName];

/** Opens a route in the foreground window. */
export const navigationRequested = createAction<Route>('navigation/navigationRequested');
