import { CrashGuard } from '../components/layout/CrashGuard';

/** A navigator's `screenLayout`: an error boundary around each of its screens. */
export const guardedLayout = ({ children, navigation }) => (
  <CrashGuard onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</CrashGuard>
);
