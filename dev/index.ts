import { Platform } from 'react-native';

import { registerApp } from '../registerApp';
import { createBrowserServices } from './browserServices';
import { installBrowserShims } from './browserShims';
import { createPhoneServices } from './phoneServices';

if (Platform.OS === 'web') {
  installBrowserShims();
  registerApp(createBrowserServices());
} else {
  registerApp(createPhoneServices());
}
