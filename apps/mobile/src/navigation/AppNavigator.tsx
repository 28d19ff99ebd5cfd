import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useIsMotionReduced } from '../components/motion';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { useTheme } from '../components/theme';
import { HelpScreen } from '../screens/help/HelpScreen';
import { SessionDetailScreen } from '../screens/history/SessionDetailScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PairComputerScreen } from '../screens/pair/PairComputerScreen';
import { PreviewScreen } from '../screens/preview/PreviewScreen';
import { TransferSheet } from '../screens/transfer/TransferSheet';
import { useSettings } from '../stores/use-settings';
import { MediaLayout } from './MediaLayout';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

export function AppNavigator() {
  const { isDark, colors } = useTheme();
  const { hasCompletedOnboarding } = useSettings();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: useIsMotionReduced() ? 'none' : undefined,
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <Stack.Navigator screenOptions={screenOptions}>
          {hasCompletedOnboarding ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen
                name="Preview"
                component={PreviewScreen}
                layout={({ children }) => <MediaLayout>{children}</MediaLayout>}
              />
              <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
              <Stack.Screen name="PairComputer" component={PairComputerScreen} />
              <Stack.Screen name="Help" component={HelpScreen} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
        {hasCompletedOnboarding && <TransferSheet />}
      </OverlayHost>
    </NavigationContainer>
  );
}
