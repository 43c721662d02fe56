import { Platform } from 'react-native';

import { pressAndroidBack } from './app';

// BackHandler does nothing on iOS, so these cases exist on the Android preset only.
const isAndroid = Platform.OS === 'android';

export const testOnAndroid = isAndroid ? test : () => {};

/** Spread it into a table whose rows are a description and an action. */
export const ANDROID_BACK_CASES = isAndroid ? [['Android back', pressAndroidBack]] : [];
