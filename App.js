import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ClubProvider } from './src/context/ClubContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import { Root } from './src/navigation/Root';

export function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ToastProvider>
        <ClubProvider>
          <ThemeProvider>
            <Root />
          </ThemeProvider>
        </ClubProvider>
      </ToastProvider>
    </SafeAreaProvider>
  );
}
