// Every screen of the app. The types of `useNavigation` are inferred from here.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../hooks/useSession';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { activityScreens } from '../screens/activity/screens';
import { ContactListScreen } from '../screens/contacts/ContactListScreen';
import { contactScreens } from '../screens/contacts/screens';
import { DriverListScreen } from '../screens/drivers/DriverListScreen';
import { driverScreens } from '../screens/drivers/screens';
import { hazardScreens } from '../screens/hazards/screens';
import { HomeScreen } from '../screens/home/HomeScreen';
import { moderationScreens } from '../screens/moderation/screens';
import { panicScreens } from '../screens/panic/screens';
import { quizScreens } from '../screens/quiz/screens';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { settingsScreens } from '../screens/settings/screens';
import { UserSettingsScreen } from '../screens/settings/UserSettingsScreen';
import { SignInCodeScreen } from '../screens/signIn/SignInCodeScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import { tourScreens } from '../screens/tours/screens';
import { TourListScreen } from '../screens/tours/TourListScreen';
import { tripScreens } from '../screens/trips/screens';
import { RootLayout } from './RootLayout';
import { TabBar } from './TabBar';

const screenOptions = { headerShown: false };

const useIsSignedIn = () => useSession().status === 'signedIn';
const useIsSignedOut = () => !useIsSignedIn();

function useIsFirstRun(): boolean {
  const session = useSession();
  return session.status === 'signedIn' && session.user.displayName === '';
}

const MapStack = createNativeStackNavigator({
  screenOptions,
  screens: {
    Home: HomeScreen,
    DriverList: DriverListScreen,
    TourList: TourListScreen,
  },
});

const Tabs = createBottomTabNavigator({
  screenOptions,
  tabBar: props => <TabBar {...props} />,
  screens: {
    Map: MapStack,
    Activity: ActivityScreen,
    Contacts: ContactListScreen,
    Settings: UserSettingsScreen,
  },
});

export const RootStack = createNativeStackNavigator({
  layout: ({ children, state }) => (
    <RootLayout state={state}>{children}</RootLayout>
  ),
  screenOptions,
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: SignInScreen,
        SignInCode: SignInCodeScreen,
        Privacy: PrivacyScreen,
      },
    },
    FirstRun: { if: useIsFirstRun, screens: { Welcome: WelcomeScreen } },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs,
        ...activityScreens,
        ...contactScreens,
        ...driverScreens,
        ...hazardScreens,
        ...moderationScreens,
        ...panicScreens,
        ...quizScreens,
        ...settingsScreens,
        ...tourScreens,
        ...tripScreens,
        // In both groups, so that a sign-out closes it instead of leaving it alone in the stack.
        Privacy: PrivacyScreen,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
