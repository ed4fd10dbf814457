import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MapScreen } from '../components/MapScreen/MapScreen';
import { OfflineScreen } from '../components/OfflineScreen/OfflineScreen';
import { SettingsScreen } from '../components/SettingsScreen/SettingsScreen';
import { TabBar } from '../components/TabBar/TabBar';
import { TracksScreen } from '../components/TracksScreen/TracksScreen';
import { WaypointsScreen } from '../components/WaypointsScreen/WaypointsScreen';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
    return (
        <Tabs.Navigator
            initialRouteName="Map"
            backBehavior="initialRoute"
            // Detaching the map would make it rebuild its surface on every return.
            detachInactiveScreens={false}
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tabs.Screen name="Tracks" component={TracksScreen} />
            <Tabs.Screen name="Waypoints" component={WaypointsScreen} />
            <Tabs.Screen name="Map" component={MapScreen} />
            <Tabs.Screen name="Offline" component={OfflineScreen} />
            <Tabs.Screen name="Settings" component={SettingsScreen} />
        </Tabs.Navigator>
    );
}
