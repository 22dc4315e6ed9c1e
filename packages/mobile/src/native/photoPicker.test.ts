import { launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

test('returns the photo as a form part', async () => {
  const uri = 'file:///cache/rn_image_picker_lib_temp_1.jpg';
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri, fileName: '1000.jpg', type: 'image/jpeg' }],
  });

  expect(await nativePhotoPicker.pickPhoto()).toEqual({
    uri,
    formPart: { uri, name: '1000.jpg', type: 'image/jpeg' },
  });
});

test('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await nativePhotoPicker.pickPhoto()).toBeNull();
});

test('rejects when the library resolves with an error code', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(nativePhotoPicker.pickPhoto()).rejects.toThrow(
    'errorCode=others'
  );
});
