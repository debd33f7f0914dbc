import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {colors} from '../config/theme';
import {useSession} from '../store/session';
import {useDirection} from '../store/settings';
import Tabs from './Tabs';
import {screens, signedOutScreens, tabs} from './routes';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.page},
};

const pathsOf = routes =>
  Object.fromEntries(routes.map(({name, path}) => [name, path]));

// Under /app, clear of the API's own paths.
const linkingFor = config => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {path: 'app', ...config},
});
const signedInLinking = linkingFor({
  initialRouteName: 'Tabs',
  screens: {Tabs: {screens: pathsOf(tabs)}, ...pathsOf(screens)},
});
const signedOutLinking = linkingFor({screens: pathsOf(signedOutScreens)});

const Navigation = () => {
  const {t} = useTranslation();
  const userId = useSession(state => state.user?.id);
  const firstScreen = useSession.getState().onboarded ? 'SignIn' : 'Onboarding';
  const routes = userId
    ? [{name: 'Tabs', component: Tabs}, ...screens]
    : signedOutScreens;

  return (
    <NavigationContainer
      key={userId}
      theme={theme}
      direction={useDirection()}
      linking={userId ? signedInLinking : signedOutLinking}
      documentTitle={{formatter: () => t('common.brand')}}>
      <Stack.Navigator
        initialRouteName={userId ? 'Tabs' : firstScreen}
        screenOptions={{headerShown: false}}>
        {routes.map(({name, component}) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigation;
