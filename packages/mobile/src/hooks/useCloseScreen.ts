import {
  StackActions,
  useNavigation,
  useRoute,
  type StackActionType,
} from '@react-navigation/native';

/**
 * Returns a function that pops or replaces this screen. Unlike `goBack`, it
 * leaves alone a screen that opened during a request, such as the SOS countdown.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const route = useRoute();
  return (action: StackActionType = StackActions.pop()) =>
    navigation.dispatch(state => ({
      ...action,
      source: route.key,
      target: state.key,
    }));
}
