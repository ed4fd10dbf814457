import { renderHook } from '@testing-library/react-native';
import { useToggleGuard } from './useToggleGuard';

jest.useFakeTimers();

test.each([
    [200, 1],
    [600, 2],
])('two taps %i ms apart make %i call(s)', (intervalMs, expectedCallCount) => {
    const toggleState = jest.fn();
    const { result } = renderHook(() => useToggleGuard(toggleState));
    result.current();
    jest.advanceTimersByTime(intervalMs);
    result.current();
    expect(toggleState).toHaveBeenCalledTimes(expectedCallCount);
});
