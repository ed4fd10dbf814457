import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GuideTopic } from '../components/GuideScreen/guideTopics';
import type { Bounds } from '../geo/bounds';

export type TabRoutes = {
    Tracks: undefined;
    Waypoints: undefined;
    Map: undefined;
    Offline: undefined;
    Settings: { field: 'outdoorsKey' } | undefined;
};

export type StackRoutes = {
    Welcome: undefined;
    Tabs: NavigatorScreenParams<TabRoutes>;
    TrackDetail: { trackId: string };
    Weather: { waypointId: string };
    Planner: { mode: 'plan' | 'measure' };
    RegionEditor: { bounds: Bounds; name: string } | undefined;
    Compass: undefined;
    Backup: undefined;
    Guide: undefined;
    GuideTopic: { topic: GuideTopic };
    About: undefined;
    Licences: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
    StackRoutes,
    Name
>;

declare global {
    // React Navigation types `useNavigation` through declaration merging in this namespace.
    // eslint-disable-next-line @typescript-eslint/no-namespace
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends StackRoutes {}
    }
}
