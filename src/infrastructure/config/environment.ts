import Constants from 'expo-constants';

const DEVELOPMENT_API_URL = 'http://localhost:8000';

/** Base URL without a trailing slash. app.config.ts requires an https value in a release build. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? DEVELOPMENT_API_URL).replace(/\/$/, '');

export const APP_VERSION = Constants.expoConfig?.version ?? '';
