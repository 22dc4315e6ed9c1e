// The images that map layers name in `icon-image`.

import crashImage from '../assets/images/hazard-crash.png';
import otherImage from '../assets/images/hazard-other.png';
import potholeImage from '../assets/images/hazard-pothole.png';

/** Pixels per point of every map image. */
export const MAP_IMAGE_SCALE = 4;

export const mapImages = {
  crash: crashImage,
  other: otherImage,
  pothole: potholeImage,
};
