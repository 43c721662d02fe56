import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { configureAudioMode } from '../services/audio';
import { fontFiles } from '../theme';
import { useStores } from './AppProvider';

/** Loads fonts and stored data, and hides the splash screen when both have settled. */
export function useStartup() {
  const { loadStatus, loadData } = useStore(useStores().startup);
  const [areFontsLoaded, fontError] = useFonts({ ...fontFiles, ...Ionicons.font });
  const status = areFontsLoaded || fontError ? loadStatus : 'loading';

  useEffect(() => {
    void loadData();
    configureAudioMode().catch(console.warn);
  }, [loadData]);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  return { status, retryLoad: loadData };
}
