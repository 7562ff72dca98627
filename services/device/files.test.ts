import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileService } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedPhoto() {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create({ overwrite: true });
  file.write('pixels');
  return { uri: file.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

test('describes an upload as the object that React Native streams from disk', async () => {
  const part = await fileService.createUploadPart({
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  });

  expect(part).toEqual({ uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' });
});

test('keeps a durable copy after the cached original is deleted', async () => {
  const original = createCachedPhoto();
  const copy = await fileService.copyToDurableStorage(original);

  new File(original.uri).delete();

  expect(await new File(copy.uri).text()).toBe('pixels');
});

test('uploads a durable file whose directory an update of the app has moved', async () => {
  const copy = await fileService.copyToDurableStorage(createCachedPhoto());
  const storedUri = copy.uri.replace(/.*(?=\/queued-uploads)/, 'file:///previous-container');

  const part = await fileService.createUploadPart({ ...copy, uri: storedUri });

  expect(part).toMatchObject({ uri: copy.uri });
});

test('tolerates deleting a durable file twice', async () => {
  const copy = await fileService.copyToDurableStorage(createCachedPhoto());

  await fileService.deleteDurableFile(copy);
  await fileService.deleteDurableFile(copy);

  expect(new File(copy.uri).exists).toBe(false);
});

test('clears the durable files', async () => {
  const copy = await fileService.copyToDurableStorage(createCachedPhoto());

  await fileService.clearDurableStorage();

  expect(new File(copy.uri).exists).toBe(false);
});

test('shares the given bytes as a file', async () => {
  await fileService.shareFile({
    name: 'statement.csv',
    mimeType: 'text/csv',
    bytes: new Uint8Array([97, 44, 98]),
  });

  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(await new File(sharedUri).text()).toBe('a,b');
});

test('picks no document when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileService.pickDocument(['text/calendar'])).toBeNull();
});

test('gives a picked document without a type the generic one', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.ics', name: 'a.ics' }] });

  expect(await fileService.pickDocument(['text/calendar'])).toEqual({
    uri: 'file:///a.ics',
    name: 'a.ics',
    mimeType: 'application/octet-stream',
  });
});
