import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '../components/AboutScreen/AboutScreen';
import { LicencesScreen } from '../components/AboutScreen/LicencesScreen';
import { BackupScreen } from '../components/BackupScreen/BackupScreen';
import { CompassScreen } from '../components/CompassScreen/CompassScreen';
import { GuideScreen } from '../components/GuideScreen/GuideScreen';
import { GuideTopicScreen } from '../components/GuideScreen/GuideTopicScreen';
import { PlannerScreen } from '../components/PlannerScreen/PlannerScreen';
import { RegionEditorScreen } from '../components/RegionEditorScreen/RegionEditorScreen';
import { TrackDetailScreen } from '../components/TrackDetailScreen/TrackDetailScreen';
import { WeatherScreen } from '../components/WeatherScreen/WeatherScreen';
import { WelcomeScreen } from '../components/WelcomeScreen/WelcomeScreen';
import { useAppSelector } from '../store/hooks';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();
/** On iOS the swipe-back gesture would take horizontal drags from the map and the sliders. */
const NO_SWIPE_BACK = { gestureEnabled: false };

export function RootStack() {
    const isOnboarded = useAppSelector((state) => state.service.isOnboarded);
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            {isOnboarded ? (
                <Stack.Screen name="Tabs" component={MainTabs} />
            ) : (
                <Stack.Screen name="Welcome" component={WelcomeScreen} />
            )}
            <Stack.Screen
                name="Backup"
                component={BackupScreen}
                navigationKey={String(isOnboarded)}
            />
            <Stack.Screen
                name="TrackDetail"
                component={TrackDetailScreen}
                getId={({ params }) => params.trackId}
            />
            <Stack.Screen
                name="Weather"
                component={WeatherScreen}
                getId={({ params }) => params.waypointId}
            />
            <Stack.Screen name="Planner" component={PlannerScreen} options={NO_SWIPE_BACK} />
            <Stack.Screen
                name="RegionEditor"
                component={RegionEditorScreen}
                options={NO_SWIPE_BACK}
            />
            <Stack.Screen name="Compass" component={CompassScreen} />
            <Stack.Screen name="Guide" component={GuideScreen} />
            <Stack.Screen name="GuideTopic" component={GuideTopicScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
        </Stack.Navigator>
    );
}
