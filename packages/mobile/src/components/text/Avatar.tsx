// A person's photo, or their initials on a colour derived from their name.

import { Image, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { getInitials } from '../../domain/formatting';
import { radii } from '../../theme/metrics';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

const COLOR_NAMES = ['avatarViolet', 'avatarTeal', 'avatarSlate'] as const;

export function Avatar({ name, photoUrl, size = 40 }: AvatarProps) {
  const palette = usePalette();
  const checksum = [...name].reduce((sum, char) => sum + char.charCodeAt(0), 0);
  const backgroundColor = palette[COLOR_NAMES[checksum % COLOR_NAMES.length]];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <AppText
        color="onSolid"
        weight="semiBold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
      {photoUrl ? (
        <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
