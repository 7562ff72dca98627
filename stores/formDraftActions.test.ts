import { buildPhoto } from '@/test/createTestDevice';
import { createTestStore } from '@/test/createTestStore';

import { addDraftPhoto, discardFormDraft } from './formDraftActions';
import { selectDraftPhoto } from './formDraftsSlice';

const PHOTO = { key: 'photo-1', file: buildPhoto() };
const DURABLE_FILE = { ...PHOTO.file, uri: 'file:///documents/photo.jpg' };

test('a draft photo refers to a copy outside the cache directory', async () => {
  const { store } = await createTestStore();

  await store.dispatch(addDraftPhoto('draft-1', PHOTO));

  expect(selectDraftPhoto(store.getState(), 'draft-1', 'photo-1')?.file).toEqual(DURABLE_FILE);
});

test('a draft photo keeps its cached file if the copy fails', async () => {
  const { store, device } = await createTestStore();
  jest.mocked(device.files.copyToDurableStorage).mockRejectedValue(new Error('disk full'));

  await store.dispatch(addDraftPhoto('draft-1', PHOTO));

  expect(selectDraftPhoto(store.getState(), 'draft-1', 'photo-1')?.file).toEqual(PHOTO.file);
});

test('discarding a draft deletes its files', async () => {
  const { store, device } = await createTestStore();
  await store.dispatch(addDraftPhoto('draft-1', PHOTO));

  store.dispatch(discardFormDraft('draft-1'));

  expect(device.files.deleteDurableFile).toHaveBeenCalledWith(DURABLE_FILE);
});

test('a copy that finishes after its draft was discarded is deleted', async () => {
  const { store, device } = await createTestStore();
  const addition = store.dispatch(addDraftPhoto('draft-1', PHOTO));

  store.dispatch(discardFormDraft('draft-1'));
  await addition;

  expect(device.files.deleteDurableFile).toHaveBeenCalledWith(DURABLE_FILE);
});
