import { mediaTheme } from '@portside/theme';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ThemeContext, useTheme } from '../components/theme';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { DriveScreen } from '../screens/drive/DriveScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { MediaLayout } from './MediaLayout';
import type { TabRoutes } from './routes';
import { TabBarBackdrop } from './TabBarBackdrop';

const Tabs = createBottomTabNavigator<TabRoutes>();

function ThemedTabBar(props: BottomTabBarProps) {
  const theme = useTheme();
  const isOnCapture = props.state.routes[props.state.index]?.name === 'Capture';
  return (
    <ThemeContext value={isOnCapture ? mediaTheme : theme}>
      <TabBarBackdrop />
      <FloatingTabBar {...props} />
    </ThemeContext>
  );
}

const renderTabBar = (props: BottomTabBarProps) => <ThemedTabBar {...props} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen
        name="Capture"
        component={CaptureScreen}
        layout={({ children }) => <MediaLayout>{children}</MediaLayout>}
      />
      <Tabs.Screen name="Drive" component={DriveScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
