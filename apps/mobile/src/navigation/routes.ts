import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { HelpTopicId } from './help-topics';

export type TabRoutes = {
  Dashboard: undefined;
  Capture: undefined;
  Drive: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Both are relative to the drive's root. `path` is the file that is shown first. */
  Preview: { directory: string; path: string };
  SessionDetail: { sessionId: string };
  PairComputer: undefined;
  Help: { topicId?: HelpTopicId } | undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

// Types `useNavigation()` everywhere, in the way that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
