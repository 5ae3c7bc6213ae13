import { BADGES_BY_FILE_CATEGORY } from '../../components/FileIcon';

const { archive, audio, document: textDocument, image, installer, video } = BADGES_BY_FILE_CATEGORY;

export const COLLECTION_BADGES = {
  images: image,
  videos: video,
  audio,
  documents: textDocument,
  archives: archive,
  installers: { ...installer, color: 'success' },
} as const;
