import type { FileSystemService, StorageVolume } from '../../services/files/fileSystem';

export async function getPrimaryVolume(fileSystem: FileSystemService): Promise<StorageVolume> {
  const volume = (await fileSystem.listVolumes()).find(({ isPrimary }) => isPrimary);
  if (!volume) throw new Error('listVolumes returned no primary volume');
  return volume;
}
