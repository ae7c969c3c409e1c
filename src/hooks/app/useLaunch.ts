import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import iconFont from '../../../assets/icons/icons.ttf';
import { useServices } from '../../contexts/ServicesContext';
import type { Session } from '../../services/session/sessionStore';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, SightglassIcons: iconFont };

export type Launch =
  { status: 'loading' } | { status: 'failed'; retry: () => void } | { status: 'ready'; session: Session };

/** Loads the fonts and the stored state, then hides the splash screen. */
export function useLaunch(): Launch {
  const { load, display, sessionStore } = useServices();
  const session = useStore(sessionStore.state, (state) => state.session);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = !(areFontsLoaded || fontError) || !(session || hasFailed);

  useEffect(() => {
    // Android mounts the app again, with its services still loaded, when it recreates the activity.
    if (!hasFailed && !sessionStore.state.getState().session) {
      load().catch((error: unknown) => {
        console.error(error);
        setHasFailed(true);
      });
    }
  }, [load, sessionStore, hasFailed]);

  useEffect(() => {
    if (!isLoading) {
      display.hideSplashScreen();
    }
  }, [display, isLoading]);

  if (isLoading) {
    return { status: 'loading' };
  }
  return session ? { status: 'ready', session } : { status: 'failed', retry: () => setHasFailed(false) };
}
