import SystemClipboard from '@react-native-clipboard/clipboard';
import { nativeClipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('copied text reaches the system clipboard unchanged', () => {
  nativeClipboard.copyText('43.73742 N, 7.42459 E');

  expect(SystemClipboard.setString).toHaveBeenCalledWith(
    '43.73742 N, 7.42459 E'
  );
});
