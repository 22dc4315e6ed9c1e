// A tour's cover picture: a square thumbnail, or a banner as wide as its parent.

import { Image, StyleSheet, View, type ImageStyle } from 'react-native';
import coastRoadImage from '../../assets/images/tour-coast-road.png';
import lighthouseImage from '../../assets/images/tour-lighthouse.png';
import townImage from '../../assets/images/tour-town.png';
import type { TourCover } from '../../services/api/tours';
import { radii } from '../../theme/metrics';

// `focus` positions the crop, from 0 (left or top) to 1 (right or bottom).
const COVERS = {
  'coast-road': { source: coastRoadImage, aspectRatio: 1170 / 561, focus: 0.9 },
  lighthouse: { source: lighthouseImage, aspectRatio: 1, focus: 0.3 },
  town: { source: townImage, aspectRatio: 1, focus: 0.5 },
};

const MIN_BANNER_ASPECT_RATIO = 1.6;

/** Fills the frame like `resizeMode="cover"`, which can only crop to the centre. */
function getCropStyle(cover: TourCover, frameAspectRatio: number): ImageStyle {
  const { aspectRatio, focus } = COVERS[cover];
  const widthPercent = 100 * Math.max(1, aspectRatio / frameAspectRatio);
  const heightPercent = 100 * Math.max(1, frameAspectRatio / aspectRatio);
  return {
    position: 'absolute',
    width: `${widthPercent}%`,
    height: `${heightPercent}%`,
    left: `${(100 - widthPercent) * focus}%`,
    top: `${(100 - heightPercent) * focus}%`,
  };
}

interface TourCoverImageProps {
  cover: TourCover;
  thumbnailSize?: number;
}

export function TourCoverImage({ cover, thumbnailSize }: TourCoverImageProps) {
  const aspectRatio = thumbnailSize
    ? 1
    : Math.max(COVERS[cover].aspectRatio, MIN_BANNER_ASPECT_RATIO);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: thumbnailSize ?? '100%', aspectRatio },
        thumbnailSize !== undefined && styles.thumbnail,
      ]}
    >
      <Image
        source={COVERS[cover].source}
        resizeMethod="resize"
        style={getCropStyle(cover, aspectRatio)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  thumbnail: { borderRadius: radii.m },
});
