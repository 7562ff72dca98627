import { useState } from 'react';

import { useAppDispatch } from '@/stores/hooks';
import type { AppThunk } from '@/stores/store';

import { showErrorToast } from './toasts';

// The timeout covers the whole transfer, and an archive with photos outlasts the default.
const DOWNLOAD_TIMEOUT_MS = 120_000;

interface Download {
  url: string;
  params?: Record<string, string | number>;
  fileName: string;
  mimeType: string;
}

function downloadAndShare({ url, params, fileName, mimeType }: Download): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device, httpClient }) => {
    const { data } = await httpClient.get<ArrayBuffer>(url, {
      params,
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    await device.files.shareFile({ name: fileName, mimeType, bytes: new Uint8Array(data) });
  };
}

/** Downloads a file from the API and opens the share sheet. A failure is shown as a toast. */
export function useShareDownload() {
  const dispatch = useAppDispatch();
  const [isDownloading, setIsDownloading] = useState(false);

  async function shareDownload(download: Download): Promise<void> {
    setIsDownloading(true);
    await dispatch(downloadAndShare(download)).catch(showErrorToast);
    setIsDownloading(false);
  }

  return { shareDownload, isDownloading };
}
