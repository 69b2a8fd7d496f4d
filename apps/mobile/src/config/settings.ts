import Constants from 'expo-constants';

/** Where the server is. A browser uses the address that served the page unless told otherwise. */
export const apiOrigin: string = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ?? '';

/** Without a key, mounting a Google map crashes on Android. */
export const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const pushProjectId: string | undefined = Constants.expoConfig?.extra?.pushProjectId;
