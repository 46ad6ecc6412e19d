// The stack of screens, and the work that goes on behind whichever one is open.
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OverlayHost } from '../components/Overlay';
import { useAwayExpiry } from '../hooks/useAwayExpiry';
import { useIncomingPushes } from '../hooks/useIncomingPushes';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useOutboxWorker } from '../hooks/useOutboxWorker';
import { useInterruptedPhotoPick } from '../hooks/usePhotoPick';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useDirection } from '../i18n/useLanguage';
import { BreatherScreen } from '../screens/BreatherScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { CropPhotoScreen } from '../screens/CropPhotoScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { OutcomeScreen } from '../screens/OutcomeScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { RecordOutcomeScreen } from '../screens/RecordOutcomeScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { usePalette } from '../theme/usePalette';
import type { Routes } from './routes';

const Stack = createStackNavigator<Routes>();

export function AppNavigator(): ReactElement {
  const palette = usePalette();
  const direction = useDirection();
  const navigator = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };
  return (
    <NavigationContainer
      ref={navigator}
      direction={direction}
      theme={theme}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: styles.card }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen
          name="Conversation"
          component={ConversationScreen}
          getId={({ params }) => params.conversationId}
        />
        <Stack.Screen name="Outcome" component={OutcomeScreen} />
        <Stack.Screen name="RecordOutcome" component={RecordOutcomeScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="CropPhoto" component={CropPhotoScreen} />
          <Stack.Screen name="Breather" component={BreatherScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <BackgroundWork navigator={navigator} />}
    </NavigationContainer>
  );
}

/** A component of its own, so that its changes of state draw no screen again. */
function BackgroundWork({ navigator }: { navigator: NavigationContainerRef<Routes> }): null {
  useOutboxWorker();
  useInterruptedPhotoPick(navigator);
  usePushRegistration();
  useIncomingPushes(navigator);
  useAwayExpiry();
  useLanguageSync();
  return null;
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
