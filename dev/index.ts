import { Platform } from 'react-native';

import { registerApp } from '../registerApp';
import { installBrowserFontScale } from './browserFontScale';
import { createBrowserServices } from './browserServices';
import { installBrowserShims } from './browserShims';
import { createPhoneServices } from './phoneServices';

if (Platform.OS === 'web') {
  installBrowserShims();
  installBrowserFontScale();
  registerApp(createBrowserServices());
} else {
  registerApp(createPhoneServices());
}
