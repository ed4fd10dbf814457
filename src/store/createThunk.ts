import type { Services } from '../services/createServices';
import { runIsolated } from '../services/events';
import type { AppDispatch, AppState } from './createStore';

export interface ThunkContext {
    dispatch: AppDispatch;
    getState(): AppState;
    services: Services;
}

/** Creates a thunk whose failure is shown to the user instead of being thrown. */
export function createThunk<Arguments extends unknown[]>(
    work: (context: ThunkContext, ...workArguments: Arguments) => Promise<void>,
) {
    return (...workArguments: Arguments) =>
        (dispatch: AppDispatch, getState: () => AppState, services: Services): Promise<void> =>
            runIsolated(services.events, () =>
                work({ dispatch, getState, services }, ...workArguments),
            );
}
