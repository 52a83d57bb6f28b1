import {Linking} from 'react-native';
import type {Links} from './links';

export const links: Links = {
  openInBrowser: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
