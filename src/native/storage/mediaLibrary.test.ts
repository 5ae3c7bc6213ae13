import { mediaLibrary } from './mediaLibrary';

jest.mock('../specs/NativeMediaLibrary', () => {
  const error = Object.assign(new Error('write failed: ENOSPC (No space left on device)'), { code: 'IOException' });
  const rejectCall = () => Promise.reject(error);
  return { NativeMediaLibrary: { publishFile: rejectCall, writePdf: rejectCall } };
});

it.each(['publishFile', 'writePdf'])('%s rejects with diskFull on ENOSPC', async method => {
  await expect(mediaLibrary[method]('/a')).rejects.toMatchObject({ code: 'diskFull' });
});
