import Slider, { type SliderProps } from '@react-native-community/slider';
import { useIsRightToLeft } from '../../src/providers/runtime';

/** The web slider neither mirrors its pointer input nor reports its value by itself. */
export function BrowserSlider(props: SliderProps) {
    return (
        <Slider
            {...props}
            // It caches its position, which can be 0 after a first layout, until the next resize.
            onPointerDown={() => window.dispatchEvent(new Event('resize'))}
            inverted={useIsRightToLeft()}
            aria-valuenow={props.value}
            aria-valuetext={props.accessibilityValue?.text}
            aria-valuemin={props.minimumValue}
            aria-valuemax={props.maximumValue}
        />
    );
}
