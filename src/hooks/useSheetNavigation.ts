import { CommonActions, useNavigation } from '@react-navigation/native';
import type { StackRoutes } from '../navigation/routes';
import { useAppDispatch } from '../store/hooks';
import { closeSheet } from '../store/uiSlice';

/** Returns a function that closes the open sheet and shows a screen. */
export function useSheetNavigation() {
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    return <Name extends keyof StackRoutes>(name: Name, params?: StackRoutes[Name]) => {
        dispatch(closeSheet());
        navigation.dispatch(CommonActions.navigate(name, params));
    };
}
