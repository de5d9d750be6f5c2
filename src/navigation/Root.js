import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { ToastOutlet } from '../components/ui/ToastOutlet';
import { useClubState } from '../context/ClubContext';
import { useTheme } from '../context/ThemeContext';
import { useTimerAlarm } from '../hooks/useTimerAlarm';
import { GroupEditScreen } from '../screens/GroupEditScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { PasteScreen } from '../screens/PasteScreen';
import { PastSessionScreen } from '../screens/PastSessionScreen';
import { PlayerEditScreen } from '../screens/PlayerEditScreen';
import { PreviewScreen } from '../screens/PreviewScreen';
import { SetupCourtsScreen } from '../screens/SetupCourtsScreen';
import { SetupPlayersScreen } from '../screens/SetupPlayersScreen';
import { StartupScreen } from '../screens/StartupScreen';
import { listenForBack, showApp, STACK_OPTIONS } from '../services/host';
import { frameScreen } from './frameScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();
const OPTIONS = { ...STACK_OPTIONS, headerShown: false };
const FIXED_TITLE = { enabled: false };

/** Above the screens, so that it rings whichever is open. */
function TimerAlarm() {
  useTimerAlarm();
  return null;
}

function Screens() {
  const { mode, colors } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: mode === 'dark', colors: { ...DefaultTheme.colors, background: colors.page } }),
    [mode, colors],
  );
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    function goBack() {
      const can = navigation.canGoBack();
      if (can) navigation.goBack();
      return can;
    }
    return listenForBack(goBack);
  }, [navigation]);

  return (
    <NavigationContainer theme={theme} ref={navigation} documentTitle={FIXED_TITLE}>
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={frameScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="PlayerEdit" component={PlayerEditScreen} />
        <Stack.Screen name="Paste" component={PasteScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="GroupEdit" component={GroupEditScreen} />
        <Stack.Screen name="SetupPlayers" component={SetupPlayersScreen} />
        <Stack.Screen name="SetupCourts" component={SetupCourtsScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen name="PastSession" component={PastSessionScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Root() {
  const phase = useClubState((state) => state.phase);
  const opened = phase !== 'opening';
  useEffect(() => {
    if (opened) showApp();
  }, [opened]);

  if (!opened) return null;
  if (phase !== 'ready') return <StartupScreen />;
  return (
    <>
      <Screens />
      <TimerAlarm />
      <ToastOutlet />
    </>
  );
}
