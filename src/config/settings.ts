// Where this build of the app finds its server. Expo writes the values in when it bundles.

export interface Settings {
  readonly firebase: {
    readonly apiKey: string;
    readonly projectId: string;
    readonly appId: string;
  };
  readonly functionsRegion: string;
  /** The address of the HTTP function `web`, with no slash at its end. */
  readonly webUrl: string;
}

/** Fails with the names of all that are missing. */
export function readSettings(): Settings {
  const missing: string[] = [];
  function required(name: string, value: unknown): string {
    const text = typeof value === 'string' ? value.trim() : '';
    if (text === '') missing.push(name);
    return text;
  }

  // Expo replaces only a variable that is spelled out in full.
  const settings = {
    firebase: {
      apiKey: required('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: required(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: required('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    functionsRegion: required(
      'EXPO_PUBLIC_FUNCTIONS_REGION',
      process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    ),
    webUrl: required('EXPO_PUBLIC_WEB_URL', process.env.EXPO_PUBLIC_WEB_URL).replace(/\/+$/, ''),
  };
  if (missing.length > 0) {
    throw new Error(`Miftah was built without ${missing.join(', ')}. See .env.example.`);
  }
  return settings;
}
