import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/createServices';
import { createServiceReducer } from './serviceSlice';
import { uiSlice } from './uiSlice';

export function createStore(services: Services) {
    return configureStore({
        reducer: { service: createServiceReducer(services), ui: uiSlice.reducer },
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                // The restore sheet's archive holds a function and thousands of records.
                immutableCheck: false,
                serializableCheck: false,
            }),
    });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
