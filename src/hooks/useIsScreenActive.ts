import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../store/hooks';

/** True while the screen is the front one and the app is visible. */
export function useIsScreenActive(): boolean {
    const isAppVisible = useAppSelector((state) => state.service.isAppVisible);
    return useIsFocused() && isAppVisible;
}
