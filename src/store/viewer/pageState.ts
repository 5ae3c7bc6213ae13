import type {
  ArchiveEntry,
  Indicator,
  Layout,
  OutlineEntry,
  PageMessage,
  PageMessageOfType,
  Position,
} from '../../../contracts/viewer';

/** What one viewer page has reported. Several can be open at once, so each screen keeps its own. */
export interface PageState {
  /** Set once the first screen is drawn. */
  layout?: Layout;
  /** Set once the whole document is loaded. */
  outline?: OutlineEntry[];
  progress?: number;
  passwordRequest?: { isRetry: boolean; isPending: boolean };
  archiveEntries?: ArchiveEntry[];
  position?: Position;
  indicator?: Indicator | null;
  search?: PageMessageOfType<'searchChanged'>;
  selectedCell?: PageMessageOfType<'cellSelected'>;
  /** A link that awaits the user's confirmation. */
  linkUrl?: string;
}

export type PageAction = PageMessage | { type: 'linkDismissed' | 'passwordSubmitted' | 'searchStarted' };

export function reducePageState(state: PageState, action: PageAction): PageState {
  switch (action.type) {
    case 'progressChanged':
      return { ...state, progress: action.progress };
    case 'passwordRequired':
      return { ...state, passwordRequest: { isRetry: action.isRetry, isPending: false } };
    case 'passwordSubmitted':
      return { ...state, passwordRequest: { isRetry: false, isPending: true } };
    case 'opened':
      return { ...state, layout: action.layout, passwordRequest: undefined };
    case 'loaded':
      return { ...state, outline: action.outline, progress: undefined };
    case 'archiveListed':
      return { archiveEntries: action.entries };
    case 'positionChanged':
      return { ...state, position: action.position, indicator: action.indicator };
    case 'searchStarted':
      return { ...state, search: undefined };
    case 'searchChanged':
      return { ...state, search: action };
    case 'cellSelected':
      return { ...state, selectedCell: action.text === '' ? undefined : action };
    case 'linkPressed':
      return { ...state, linkUrl: action.url };
    case 'linkDismissed':
      return { ...state, linkUrl: undefined };
    default:
      return state;
  }
}
