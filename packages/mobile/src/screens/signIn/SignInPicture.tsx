// A picture of a journey that ends safely, fading into the form below it.

import { use } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import darkImage from '../../assets/images/sign-in-dark.png';
import lightImage from '../../assets/images/sign-in-light.png';
import { AppText } from '../../components/text/AppText';
import { ColorSchemeContext, usePalette } from '../../context/PaletteContext';
import { radii, spacing } from '../../theme/metrics';

const IMAGES = { light: lightImage, dark: darkImage };

export function SignInPicture() {
  const { background } = usePalette();
  return (
    <View aria-hidden style={styles.picture}>
      <Image
        source={IMAGES[use(ColorSchemeContext)]}
        resizeMode="cover"
        style={styles.fill}
      />
      <Svg style={styles.fill}>
        <Defs>
          <LinearGradient id="signInFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.72} stopColor={background} stopOpacity={0} />
            <Stop offset={0.98} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#signInFade)" />
      </Svg>
      <AppText
        variant="caption"
        weight="regular"
        color="textSecondary"
        allowFontScaling={false}
        style={[styles.credit, { backgroundColor: background }]}
      >
        © OpenStreetMap
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 110 },
  fill: { position: 'absolute', width: '100%', height: '100%' },
  credit: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.s,
    fontSize: 10,
  },
});
