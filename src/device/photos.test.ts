// Our side of the photo libraries. Their native code runs only on a phone, so it is mocked here.
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { WHOLE_PICTURE } from '../photos/crop';
import { preparePhoto } from '../photos/preparePhoto';
import { createPhotoServices } from './photos';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 900_000 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

jest.mock('../api/backend', () => ({ authorizationHeader: async () => ({}) }));

const photos = createPhotoServices({ backend: {}, webUrl: '' });
const picker = jest.mocked(ImagePicker);

/** A saved file is named for its size and format. */
function decodesUprightAs(decoded: { width: number; height: number }) {
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
    let size = decoded;
    const saveAsync = async ({ format }) => ({ uri: `${size.width}x${size.height}.${format}` });
    const context = {
      crop: () => context,
      resize(resized) {
        size = resized;
        return context;
      },
      renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      release() {},
    };
    return context;
  });
}

it.each([
  ['a PNG that is already 2,048 wide', 'car.png', { width: 2048, height: 1365 }, '2048x1365.jpeg'],
  [
    'a small HEIC that is named as a JPEG',
    'car.jpg',
    { width: 1600, height: 1200 },
    '1600x1200.jpeg',
  ],
  [
    'a photo that its EXIF stands upright',
    'tall.jpg',
    { width: 3024, height: 4032 },
    '1536x2048.jpeg',
  ],
])('encodes %s anew as a JPEG', async (_what, uri, decoded, sent) => {
  decodesUprightAs(decoded);

  expect(await preparePhoto(await photos.decode(uri), WHOLE_PICTURE)).toBe(sent);
});

it('reports a denied camera', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.pick('camera')).toBe('denied');
});

it('reports a denial that comes only as the camera opens', async () => {
  const denial = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockRejectedValue(denial);

  expect(await photos.pick('camera')).toBe('denied');
});

it('recovers the photo that Android kept for the ended app', async () => {
  const picture = { uri: 'car.jpg', width: 4032, height: 3024 };
  picker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [picture] });

  expect(await photos.recoverPick()).toEqual(picture);
});

describe('an upload', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Resolves to the options of an upload that never ends. */
  function startUpload() {
    return new Promise((started) => {
      const upload = (_url, options) => new Promise(() => started(options));
      jest.mocked(File).mockImplementationOnce(() => ({ size: 900_000, upload }));
      void photos.mediaStore.upload({ uri: 'car.jpg', path: '/media/car' }, jest.fn());
    });
  }

  it('is given up after a minute without progress', async () => {
    const { signal } = await startUpload();

    jest.advanceTimersByTime(60_000);

    expect(signal.aborted).toBe(true);
  });

  it('goes on for as long as it makes progress', async () => {
    const { signal, onProgress } = await startUpload();

    jest.advanceTimersByTime(50_000);
    onProgress({ bytesSent: 1000 });
    jest.advanceTimersByTime(50_000);

    expect(signal.aborted).toBe(false);
  });
});
