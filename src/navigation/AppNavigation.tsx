import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Column } from '../components/Layout/Layout';
import { Toast } from '../components/Toast/Toast';
import { useIsRightToLeft } from '../providers/runtime';
import { useAppSelector } from '../store/hooks';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';
import { useIsDarkTheme } from '../theme/useColors';
import { RootStack } from './RootStack';
import type { StackRoutes } from './routes';
import { SheetHost } from './SheetHost';

const LIGHT_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...LIGHT_COLORS } };
const DARK_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, ...DARK_COLORS } };

export function AppNavigation() {
    const navigationRef = useNavigationContainerRef<StackRoutes>();
    const [isReady, setIsReady] = useState(false);
    const [isMapInFront, setIsMapInFront] = useState(true);
    const mapRequestCount = useAppSelector((state) => state.ui.mapRequestCount);
    const sheet = useAppSelector((state) => state.ui.sheet);
    const hasOperationDialog = useAppSelector((state) => state.service.operation !== null);

    useEffect(() => {
        if (isReady && mapRequestCount > 0)
            navigationRef.navigate('Tabs', { screen: 'Map' }, { pop: true });
    }, [isReady, mapRequestCount, navigationRef]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={useIsDarkTheme() ? DARK_THEME : LIGHT_THEME}
            direction={useIsRightToLeft() ? 'rtl' : 'ltr'}
            documentTitle={{ enabled: false }}
            onReady={() => setIsReady(true)}
            onStateChange={() => setIsMapInFront(navigationRef.getCurrentRoute()?.name === 'Map')}
        >
            <Column fill aria-hidden={sheet !== null || hasOperationDialog} collapsable={false}>
                <RootStack />
            </Column>
            {sheet && <SheetHost sheet={sheet} />}
            <Toast isOverMap={isMapInFront} />
        </NavigationContainer>
    );
}
