import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { AppNavigation } from '../../navigation/AppNavigation';
import type { ViewPorts } from '../../ports';
import { RuntimeContext } from '../../providers/runtime';
import type { Services } from '../../services/createServices';
import type { AppStore } from '../../store/createStore';
import { closeSheet } from '../../store/uiSlice';
import { ConfirmationHost } from '../Dialog/ConfirmationHost';
import { OperationDialog } from '../Dialog/OperationDialog';
import { ErrorScreen } from '../ErrorScreen/ErrorScreen';

interface Props {
    services: Services;
    store: AppStore;
    viewPorts: ViewPorts;
}

export function AppRoot({ services, store, viewPorts }: Props) {
    const runtime = useMemo(() => ({ services, viewPorts }), [services, viewPorts]);
    return (
        <RuntimeContext value={runtime}>
            <StoreProvider store={store}>
                <I18nextProvider i18n={services.localizer.i18n}>
                    <GestureHandlerRootView>
                        <StatusBar style="auto" />
                        <ErrorBoundary
                            FallbackComponent={ErrorScreen}
                            onReset={() => store.dispatch(closeSheet())}
                        >
                            <ConfirmationHost>
                                <AppNavigation />
                                <OperationDialog />
                            </ConfirmationHost>
                        </ErrorBoundary>
                    </GestureHandlerRootView>
                </I18nextProvider>
            </StoreProvider>
        </RuntimeContext>
    );
}
