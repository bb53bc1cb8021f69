import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, translucent } from '../../constants/theme.js';
import { parseSecureLink } from '../../functions/domain/contact.js';
import usePalette from '../../hooks/display/usePalette.js';
import Type from '../ui/Type.js';

function initialsOf(name) {
  const letters = name.split(' ').flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

/** Initials stand in until the logo has loaded, and for good if it never does. */
export default function SponsorLogo({ name, logoUrl }) {
  const palette = usePalette();
  const [loadedLink, setLoadedLink] = useState(null);
  const link = logoUrl ? parseSecureLink(logoUrl) : null;
  const isShown = link !== null && link === loadedLink;
  const backgroundColor = isShown ? palette.onHeader : translucent(palette.sponsor, 0.14);

  return (
    <View aria-hidden style={[styles.logo, { backgroundColor }]}>
      {!isShown && (
        <Type kind="title" tone="sponsor" allowFontScaling={false}>
          {initialsOf(name)}
        </Type>
      )}
      {link && (
        <Image
          source={link}
          contentFit="contain"
          onLoad={() => setLoadedLink(link)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
});
