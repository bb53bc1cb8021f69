import { useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';

import { LINK_PATHS, LINK_PREFIX } from '../../constants/links.js';

/** The navigator's `linking` options. A link that arrives during onboarding is kept for it. */
export default function useLinking(isOnboarding) {
  const [keptUrl, setKeptUrl] = useState(null);
  useEffect(() => {
    if (!isOnboarding) return undefined;
    const subscription = Linking.addEventListener('url', ({ url }) => setKeptUrl(url));
    return () => subscription.remove();
  }, [isOnboarding]);

  return useMemo(
    () => ({
      prefixes: [LINK_PREFIX],
      config: { initialRouteName: 'Home', screens: LINK_PATHS },
      ...(keptUrl && { getInitialURL: () => keptUrl }),
    }),
    [keptUrl],
  );
}
