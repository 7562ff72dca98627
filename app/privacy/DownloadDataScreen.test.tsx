import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/test/renderScreen';

import { DownloadDataScreen } from './DownloadDataScreen';

test('hands the archive to the share sheet', async () => {
  const { device } = await renderScreen(DownloadDataScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Download my data' }));

  const archive = expect.objectContaining({ name: 'roadstead-data.zip' });
  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalledWith(archive));
});

test('disables the download offline', async () => {
  await renderScreen(DownloadDataScreen, { isOffline: true });

  expect(screen.getByRole('button', { name: 'Download my data' })).toBeDisabled();
});
