import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * The library's default store is the only one that it keeps out of iCloud backups; those from
 * `createAsyncStorage` would carry the refresh token to another phone. Android's manifest turns
 * backups off for the whole app. In a browser this is localStorage.
 *
 * @type {Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>}
 */
export const storage = AsyncStorage;
