import { View } from 'react-native';

export function SignInPicture() {
  return <View style={{ flex: 1 }} />;
}
