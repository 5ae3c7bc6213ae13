export interface PdfPage {
  /** A JPEG file, which is scaled to fill the page. */
  imagePath: string;
  /** Whole points. */
  width: number;
  height: number;
}

/** `publishFile` and `writePdf` reject with a `FileError`. */
export interface MediaLibraryService {
  /**
   * Copies a private file into `relativeDirectory` of shared storage and resolves to the path of the copy.
   * It needs no permission, numbers a name that is taken, and leaves no partial file.
   */
  publishFile: (sourcePath: string, relativeDirectory: string) => Promise<string>;
  /** Resolves to the URI of a preview about `sizePx` long, or to `null` if the image or video at `path` cannot be decoded. */
  loadThumbnail: (path: string, sizePx: number) => Promise<string | null>;
  /** Shows the system's list of the other apps that open the file. */
  openInOtherApp: (path: string) => Promise<void>;
  writePdf: (path: string, pages: readonly PdfPage[]) => Promise<void>;
}
