import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiStandIn } from '@/test/apiStandIn';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { ProfileSetupScreen } from './ProfileSetupScreen';

const NEW_USER = {
  fullName: null,
  phone: null,
  birthDate: null,
  licenceUrl: null,
  profileComplete: false,
};

async function fillDetails(birthDate = '1958-03-14') {
  await renderScreen(ProfileSetupScreen, { user: NEW_USER });
  fireEvent.changeText(screen.getByLabelText('Full name'), ' Alex Morgan ');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '+1 305 555 0123');
  await pressButton('Date of birth');
  fireEvent.changeText(screen.getByLabelText('Date of birth picker'), birthDate);
}

async function addDrivingLicence() {
  await pressButton('Add driver’s licence');
  await screen.findByRole('button', { name: 'Remove Driver’s licence' });
  await waitFor(() =>
    expect(screen.queryByLabelText('Uploading Driver’s licence')).not.toBeOnTheScreen(),
  );
}

test('saves the details with the uploaded licence', async () => {
  await fillDetails();
  await addDrivingLicence();

  await pressButton('Finish and explore');

  await waitFor(() =>
    expect(apiStandIn.getRequests('PATCH /me')[0]?.body).toEqual({
      fullName: 'Alex Morgan',
      phone: '+1 305 555 0123',
      birthDate: '1958-03-14',
      licenceImageId: 'image-1',
    }),
  );
});

test('shows the age error of the server', async () => {
  apiStandIn.fail('PATCH /me', 422, { fields: { birthDate: 'You must be 18 or older to join.' } });
  await fillDetails('2010-01-10');

  await pressButton('Finish and explore');

  expect(
    await screen.findByRole('alert', { name: 'You must be 18 or older to join.' }),
  ).toBeOnTheScreen();
});

test('asks for a missing licence', async () => {
  await fillDetails();

  await pressButton('Finish and explore');

  expect(await screen.findByText('Add a photo of your driver’s licence.')).toBeOnTheScreen();
});

test('does not finish while an upload has failed', async () => {
  apiStandIn.fail('POST /images', 500);
  await fillDetails();
  await addDrivingLicence();

  await pressButton('Finish and explore');

  await screen.findByText('Wait for your photos to upload, or remove the one that failed.');
  expect(apiStandIn.getRequests('PATCH /me')).toEqual([]);
});
