import Slider from '@react-native-community/slider';
import { act, render, screen } from '@testing-library/react-native';
import { RuntimeContext } from '../../providers/runtime';
import { SliderField } from './SliderField';

const RUNTIME = {
    services: { device: { isLayoutRightToLeft: () => false } },
    viewPorts: { Slider },
};
const onCommit = jest.fn();

beforeEach(() => {
    render(
        <RuntimeContext value={RUNTIME}>
            <SliderField
                label="Cache size"
                value={1500}
                range={{ min: 250, max: 2048 }}
                step={1}
                formatValue={(value) => `${value} MB`}
                onCommit={onCommit}
            />
        </RuntimeContext>,
    );
});

const getSliderProps = () => screen.UNSAFE_getByType(Slider).props;

test('a drag commits only its final value, also when its events arrive in one batch', () => {
    act(() => {
        getSliderProps().onSlidingStart(1500);
        getSliderProps().onValueChange(250);
    });
    act(() => getSliderProps().onSlidingComplete(1800));
    expect(onCommit.mock.calls).toEqual([[1800]]);
});

test('a change from a screen reader commits without a drag', () => {
    act(() => getSliderProps().onValueChange(1600));
    expect(onCommit.mock.calls).toEqual([[1600]]);
});
