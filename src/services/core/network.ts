import type { Subscribe } from '../subscription';

export interface NetworkService {
  /** Origin and optional path prefix of the Nimbo server, without a trailing slash. */
  backendUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  checkOnline: () => Promise<boolean>;
  onOnlineChange: Subscribe<boolean>;
}
