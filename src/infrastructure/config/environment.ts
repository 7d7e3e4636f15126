import Constants from 'expo-constants';

/** Base URL of the API server. The app configuration validates it at build time. */
export const API_URL: string = Constants.expoConfig?.extra?.apiUrl;

export const APP_VERSION = Constants.expoConfig?.version ?? '';
