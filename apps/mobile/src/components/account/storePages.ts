import { Linking, Platform } from 'react-native';

const APP_STORE = { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' };
const GOOGLE_PLAY = { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' };

/** A browser can't tell which store the member uses, so it gets both. */
export const STORE_PAGES = Platform.select({
  ios: [APP_STORE],
  android: [GOOGLE_PLAY],
  default: [APP_STORE, GOOGLE_PLAY],
}).map(({ name, url }) => ({ label: `Manage in ${name}`, open: () => Linking.openURL(url) }));
