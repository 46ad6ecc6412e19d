import { readSettings } from './settings';

const COMPLETE = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'dealer',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'me-central1',
  EXPO_PUBLIC_WEB_URL: 'https://dealer.example/web/',
};

afterEach(() => jest.restoreAllMocks());

it('names every setting that is missing or blank', () => {
  jest.replaceProperty(process, 'env', {
    ...COMPLETE,
    EXPO_PUBLIC_FIREBASE_APP_ID: undefined,
    EXPO_PUBLIC_WEB_URL: ' ',
  });

  expect(readSettings).toThrow('without EXPO_PUBLIC_FIREBASE_APP_ID, EXPO_PUBLIC_WEB_URL.');
});

it('takes a web address that ends in a slash', () => {
  jest.replaceProperty(process, 'env', COMPLETE);

  expect(readSettings().webUrl).toBe('https://dealer.example/web');
});
