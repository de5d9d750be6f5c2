import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CrashGuard } from '../components/layout/CrashGuard';
import { COVERED_STYLE } from '../services/host';

function Coverable({ children }) {
  return <View style={[styles.fill, !useIsFocused() && COVERED_STYLE]}>{children}</View>;
}

/** A navigator's `screenLayout`: an error boundary around each screen, which is put to rest while another covers it. */
export const frameScreen = ({ children, navigation }) => (
  <Coverable>
    <CrashGuard onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</CrashGuard>
  </Coverable>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
