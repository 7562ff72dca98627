import {
  draftPhotoAdded,
  draftPhotoChanged,
  draftPhotoRemoved,
  draftValuesChanged,
  selectDraftPhoto,
  selectFormDraft,
  type DraftPhoto,
} from './formDraftsSlice';
import type { AppThunk, RootState } from './store';

export function parseDraftValues<Values>(state: RootState, draftId: string): Values | undefined {
  const valuesJson = selectFormDraft(state, draftId)?.valuesJson;
  return valuesJson === undefined ? undefined : (JSON.parse(valuesJson) as Values);
}

export function addDraftPhoto(draftId: string, photo: DraftPhoto): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device: { files } }) => {
    dispatch(draftPhotoAdded({ draftId, photo }));
    try {
      const file = await files.copyToDurableStorage(photo.file);
      const wasRemoved = !selectDraftPhoto(getState(), draftId, photo.key);
      if (wasRemoved) await files.deleteDurableFile(file);
      else dispatch(draftPhotoChanged({ draftId, key: photo.key, changes: { file } }));
    } catch {
      // On a full disk the draft keeps the cached file, which usually outlasts a restart.
    }
  };
}

export function removeDraftPhoto(draftId: string, key: string): AppThunk {
  return (dispatch, getState, { device: { files } }) => {
    const photo = selectDraftPhoto(getState(), draftId, key);
    if (!photo) return;
    dispatch(draftPhotoRemoved({ draftId, key }));
    // A file that stays behind is removed at sign-out.
    files.deleteDurableFile(photo.file).catch(() => undefined);
  };
}

/** Call when the form's content has been sent, or the user has agreed to lose it. */
export function discardFormDraft(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const photos = selectFormDraft(getState(), draftId)?.photos ?? [];
    photos.forEach(({ key }) => dispatch(removeDraftPhoto(draftId, key)));
    dispatch(draftValuesChanged({ draftId, valuesJson: undefined }));
  };
}
