import Ionicons from '@expo/vector-icons/Ionicons';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { restoreStores, startStores } from '../stores/startup.js';

const FONT_FILES = { Fredoka_600SemiBold, Nunito_500Medium, Nunito_700Bold, ...Ionicons.font };

/** Connects and reads what the phone holds, behind the splash. Returns whether that is done. */
export default function useStartup(adapters) {
  const [{ isReady, error }, setOutcome] = useState({ isReady: false });

  useEffect(() => {
    let stopStores;
    let isMounted = true;

    async function start() {
      adapters.connect();
      await Promise.allSettled([restoreStores(adapters), loadFonts(FONT_FILES)]);
      if (!isMounted) return;
      stopStores = startStores(adapters);
      setOutcome({ isReady: true });
      hideSplash();
    }

    start().catch((cause) => setOutcome({ error: cause }));
    return () => {
      isMounted = false;
      stopStores?.();
    };
  }, [adapters]);

  if (error) throw error;
  return isReady;
}
