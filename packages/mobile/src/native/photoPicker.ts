// PhotoPicker on react-native-image-picker. The system picker needs no permission.

import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../services/device/pickers';

const MAX_SIDE_PIXELS = 1600;

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      quality: 0.9,
      // iOS converts HEIC, which the server does not read, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) return null;

    // The library resolves on failure too.
    const { uri, fileName, type } = response.assets?.[0] ?? {};
    if (!uri) {
      throw new Error(
        `Photo picker failed: errorCode=${response.errorCode} errorMessage=${response.errorMessage}`
      );
    }
    return {
      uri,
      formPart: {
        uri,
        name: fileName ?? 'photo.jpg',
        type: type ?? 'image/jpeg',
      },
    };
  },
};
