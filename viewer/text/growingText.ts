import type { TextSource } from '../types';

interface Version {
  source: TextSource;
  /** Absent for the whole document. */
  nextVersion?: Promise<Version>;
}

/** The text of a document while it loads. A query that its beginning can answer does not wait for the rest. */
export class GrowingText {
  private publishVersion!: (version: Version) => void;
  private latestVersion: Promise<Version> | Version = this.createNextVersion();

  /** The last section of `preview` may be incomplete, so it is left out. */
  addPreview({ sectionCount, getParagraphs }: TextSource): void {
    const { publishVersion } = this;
    const source = { sectionCount: sectionCount - 1, getParagraphs };
    publishVersion((this.latestVersion = { source, nextVersion: this.createNextVersion() }));
  }

  finishLoading(source: TextSource): void {
    this.publishVersion((this.latestVersion = { source }));
  }

  /** Returns the first result of `query` on a preview that `isFinal` accepts, or else that on the whole document. */
  async runQuery<Result>(
    query: (source: TextSource) => Promise<Result>,
    isFinal: (result: Result) => boolean,
  ): Promise<Result> {
    while (true) {
      const { source, nextVersion } = await this.latestVersion;
      if (!nextVersion) return query(source);
      // A renderer may destroy its preview during the query.
      const [outcome] = await Promise.allSettled([query(source)]);
      if (outcome.status === 'fulfilled' && isFinal(outcome.value)) return outcome.value;
      await nextVersion;
    }
  }

  async waitUntilLoaded(): Promise<TextSource> {
    let version = await this.latestVersion;
    while (version.nextVersion) version = await version.nextVersion;
    return version.source;
  }

  private createNextVersion(): Promise<Version> {
    return new Promise(resolve => (this.publishVersion = resolve));
  }
}
