import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { aCamera, LARGE_PHOTO } from '../support/app/camera';
import { anOpenChat, chooseFromMenu } from '../support/app/composer';
import { tap } from '../support/app/gestures';

const A_PHOTO = { type: 'image', image: { id: expect.any(String) } };
const never = () => new Promise(() => {});

async function aChatWithCamera() {
  const camera = aCamera();
  return { camera, ...(await anOpenChat({}, { services: camera.services })) };
}

async function sendPhoto() {
  await chooseFromMenu('Choose a photo');
  await tap('Send photo');
  await screen.findByLabelText('Reply');
}

it('acceptance 7: a 12 MB photo is resized and sent', async () => {
  const { camera, expectOnWhatsApp } = await aChatWithCamera();

  await sendPhoto();

  expect(camera.toJpeg.mock.lastCall[0].size).toEqual({ width: 2048, height: 1536 });
  await expectOnWhatsApp(A_PHOTO);
});

it('acceptance 7: a denied permission brings the prompt that leads to settings', async () => {
  const { camera, phone } = await aChatWithCamera();
  camera.pick.mockResolvedValue('denied');

  await chooseFromMenu('Take a photo');
  expect(await screen.findByText('Allow the camera')).toBeOnTheScreen();
  await tap('Open settings');

  expect(phone.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('crops to a wide shape', async () => {
  const { camera } = await aChatWithCamera();
  await chooseFromMenu('Take a photo');

  await tap('Wide');
  await tap('Send photo');

  expect(camera.toJpeg.mock.lastCall[0].crop).toEqual({ x: 0, y: 378, width: 4032, height: 2268 });
});

it('crops to where a corner is dragged', async () => {
  const { camera } = await aChatWithCamera();
  await chooseFromMenu('Take a photo');
  // Less its margins, this shows the photo at 400 by 300.
  const layout = { width: 464, height: 600 };
  await fireEvent(await screen.findByLabelText('The photo to send'), 'layout', {
    nativeEvent: { layout },
  });

  const drag = [0, 0, 1].map((part) => ({ translationX: 100 * part, translationY: 150 * part }));
  await act(() => fireGestureHandler(getByGestureTestId('crop-corner-00'), drag));
  await tap('Send photo');

  expect(camera.toJpeg.mock.lastCall[0].crop).toEqual({
    x: 1008,
    y: 1512,
    width: 3024,
    height: 1512,
  });
});

it('says so when the picked file is no picture', async () => {
  const { camera } = await aChatWithCamera();
  camera.decode.mockRejectedValue(new Error('Could not load the image'));

  await chooseFromMenu('Choose a photo');
  await tap('Send photo');

  expect(await screen.findByText(/That photo could not be read/)).toBeOnTheScreen();
});

it('shows how far the upload has come', async () => {
  const { camera } = await aChatWithCamera();
  camera.putFile.mockImplementation(({ onProgress }) => {
    onProgress(0.4);
    return never();
  });

  await sendPhoto();

  expect(await screen.findByText(/Uploading 40%/)).toBeOnTheScreen();
});

it('fails a photo whose upload failed, and sends it on Retry', async () => {
  const { camera, expectOnWhatsApp } = await aChatWithCamera();
  camera.putFile.mockResolvedValueOnce({ status: 500, body: '' });
  await sendPhoto();
  await screen.findByText(/The photo could not be uploaded/);

  await tap(/Retry/);

  await expectOnWhatsApp(A_PHOTO);
});

it('sends a photo after the next start when the app was killed during its upload', async () => {
  const { camera, phone, expectOnWhatsApp } = await aChatWithCamera();
  camera.putFile.mockImplementationOnce(never);
  await sendPhoto();

  await phone.restart();

  await expectOnWhatsApp(A_PHOTO);
});

it('returns to the photo when the app was ended behind the camera', async () => {
  const { camera, phone, expectOnWhatsApp } = await aChatWithCamera();
  camera.pick.mockImplementation(never);
  await chooseFromMenu('Take a photo');

  camera.recoverPick.mockResolvedValueOnce(LARGE_PHOTO);
  await phone.kill();
  await phone.launch();
  await tap('Send photo');

  await expectOnWhatsApp(A_PHOTO);
});
