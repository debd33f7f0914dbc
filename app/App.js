import {Vazirmatn_400Regular} from '@expo-google-fonts/vazirmatn/400Regular';
import {Vazirmatn_600SemiBold} from '@expo-google-fonts/vazirmatn/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import {useFonts} from 'expo-font';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Loading, Mirrored} from './src/components';
import {colors, isDark} from './src/config/theme';
import CrashBoundary from './src/navigation/CrashBoundary';
import Navigation from './src/navigation/Navigation';
import StartFailure from './src/navigation/StartFailure';
import {useSession} from './src/store/session';
import {startApp} from './src/store/start';

const App = () => {
  const [fontsLoaded, fontError] = useFonts({
    Vazirmatn_400Regular,
    Vazirmatn_600SemiBold,
    ...Feather.font,
  });
  const [error, setError] = useState(null);
  const isLoading = useSession(state => state.status === 'loading');
  // A browser redraws text when its font arrives; a phone does not.
  const hasFonts = fontsLoaded || fontError || Platform.OS === 'web';

  useEffect(() => {
    if (!error) {
      startApp().catch(setError);
    }
  }, [error]);

  const started = hasFonts && !isLoading ? <Navigation /> : <Loading />;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <Mirrored style={styles.page}>
          <CrashBoundary>
            {error ? (
              <StartFailure error={error} onRetry={() => setError(null)} />
            ) : (
              started
            )}
          </CrashBoundary>
        </Mirrored>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  page: {justifyContent: 'center', backgroundColor: colors.page},
});

export default App;
