import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import TabBar from './TabBar';
import {tabs} from './routes';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const Tabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    {tabs.map(({name, component}) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);

export default Tabs;
