/** The server's origin, fixed when the app is built. */
export const SERVER_ORIGIN: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
