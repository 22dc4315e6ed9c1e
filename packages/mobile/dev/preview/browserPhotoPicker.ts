import type { PhotoPicker } from '../../src/services/device/pickers';

export const browserPhotoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { uri: URL.createObjectURL(file), formPart: file } : null
        );
      };
      input.click();
    }),
};
