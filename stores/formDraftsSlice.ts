import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalFile } from '@/services/device/types';

export interface DraftPhoto {
  key: string;
  /** A copy in durable storage, once copying has finished. */
  file: LocalFile;
  tag?: string;
  /** Set once the photo is uploaded. */
  imageId?: string;
}

/** What a form holds and the server does not have yet. */
interface FormDraft {
  /** Serialised, because the store would freeze the objects that the form library mutates. */
  valuesJson?: string;
  photos: DraftPhoto[];
}

type FormDrafts = Record<string, FormDraft>;
type DraftAction<Payload> = PayloadAction<{ draftId: string } & Payload>;

/** Creates the draft if it is missing, and deletes it if `update` leaves it empty. */
function updateDraft(
  drafts: FormDrafts,
  draftId: string,
  update: (draft: FormDraft) => void,
): void {
  const draft = drafts[draftId] ?? { photos: [] };
  update(draft);
  if (draft.valuesJson === undefined && draft.photos.length === 0) delete drafts[draftId];
  else drafts[draftId] = draft;
}

export const formDraftsSlice = createSlice({
  name: 'formDrafts',
  initialState: {} as FormDrafts,
  reducers: {
    draftValuesChanged(drafts, { payload }: DraftAction<{ valuesJson: string | undefined }>) {
      updateDraft(drafts, payload.draftId, (draft) => {
        draft.valuesJson = payload.valuesJson;
      });
    },
    draftPhotoAdded(drafts, { payload }: DraftAction<{ photo: DraftPhoto }>) {
      updateDraft(drafts, payload.draftId, (draft) => draft.photos.push(payload.photo));
    },
    draftPhotoChanged(
      drafts,
      { payload }: DraftAction<{ key: string; changes: Partial<DraftPhoto> }>,
    ) {
      const photo = drafts[payload.draftId]?.photos.find(({ key }) => key === payload.key);
      if (photo) Object.assign(photo, payload.changes);
    },
    draftPhotoRemoved(drafts, { payload }: DraftAction<{ key: string }>) {
      updateDraft(drafts, payload.draftId, (draft) => {
        draft.photos = draft.photos.filter(({ key }) => key !== payload.key);
      });
    },
  },
  selectors: {
    selectFormDraft: (drafts, draftId: string): FormDraft | undefined => drafts[draftId],
    selectDraftPhoto: (drafts, draftId: string, key: string) =>
      drafts[draftId]?.photos.find((photo) => photo.key === key),
  },
});

export const { draftValuesChanged, draftPhotoAdded, draftPhotoChanged, draftPhotoRemoved } =
  formDraftsSlice.actions;
export const { selectFormDraft, selectDraftPhoto } = formDraftsSlice.selectors;
