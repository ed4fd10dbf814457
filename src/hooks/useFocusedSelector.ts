import { useIsFocused } from '@react-navigation/native';
import type { AppState } from '../store/createStore';
import { useAppSelector } from '../store/hooks';

/** For values that change with every fix: a covered screen is not rendered again for them. */
export function useFocusedSelector<Value>(selectValue: (state: AppState) => Value): Value {
    const isFocused = useIsFocused();
    return useAppSelector(selectValue, (previous, next) => !isFocused || previous === next);
}
