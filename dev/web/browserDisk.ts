/** A map that writes through to `localStorage`, so that the fake phone survives a page reload. */
export class BrowserDisk extends Map<string, string> {
  constructor() {
    super();
    for (const [key, value] of Object.entries<string>(localStorage)) super.set(key, value);
  }

  override set(key: string, value: string): this {
    localStorage.setItem(key, value);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    localStorage.removeItem(key);
    return super.delete(key);
  }
}
