/** An upright, downscaled copy of a photo in app storage. Sizes are pixels. */
export interface StoredPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPickerService {
  /** Needs no permission. Resolves to `null` on cancellation; rejects if the image cannot be decoded or saved. */
  pickPhoto: () => Promise<StoredPhoto | null>;
  hasPhoto: (uri: string) => Promise<boolean>;
  /** Deletes a copy that `pickPhoto` made. Any other `uri` is ignored. */
  deletePhoto: (uri: string) => Promise<void>;
}
