import { millisecondsInDay } from 'date-fns/constants';
import { KNOWN_DIRECTORIES } from '../fakes/files/fileSystem';
import type { FakeFile } from '../fakes/files/fileTree';

const JUNK_ROWS: [path: string, ageInDays: number, size: number][] = [
  [`${KNOWN_DIRECTORIES.appCache}/incoming/5e1c/attachment.pdf`, 6, 18_400_000],
  [`${KNOWN_DIRECTORIES.appCache}/image_cache/b7f2.cnt`, 2, 29_300_000],
  ['DCIM/.thumbnails/.thumbdata4-1763508120', 90, 54_700_000],
  ['Download/Unconfirmed 482113.crdownload', 19, 31_900_000],
  ['Download/qrscan-2.8.1.apk', 118, 12_100_000],
];

const COPY_ROWS: [originalPattern: RegExp, copyPath: string][] = [
  [/_132205\.jpg$/, 'Pictures/Shared/8f31c2d7.jpg'],
  [/_132205\.jpg$/, 'Bluetooth/8f31c2d7.jpg'],
];

export const EMPTY_SAMPLE_DIRECTORIES = ['Download/Nearby', 'Pictures/Collages/Drafts'];

/** Returns what the cleaner can find, including copies of some `sampleFiles`. */
export function createSampleJunk(sampleFiles: readonly FakeFile[], now: number): FakeFile[] {
  return [
    ...JUNK_ROWS.map(([path, ageInDays, size]) => ({ path, size, modifiedAt: now - ageInDays * millisecondsInDay })),
    ...COPY_ROWS.map(([pattern, path]) => ({
      ...sampleFiles.find(file => pattern.test(file.path)),
      path,
      modifiedAt: now - 15 * millisecondsInDay,
    })),
  ];
}
