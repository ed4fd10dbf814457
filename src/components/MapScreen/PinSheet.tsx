import { useTranslation } from 'react-i18next';
import { toLatLon } from '../../geo/sphere';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import { useFormatter } from '../../providers/runtime';
import type { SharedLocation } from '../../services/links/locationLinks';
import { useAppDispatch } from '../../store/hooks';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { closeSheet, openSheet, setPin } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Row } from '../Layout/Layout';
import { Sheet } from '../Sheet/Sheet';

export function PinSheet({ location }: { location: SharedLocation }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatter = useFormatter();
    const name = location.name || t('pin.title');
    const position = toLatLon(location);

    const removePin = () => {
        dispatch(setPin(null));
        dispatch(closeSheet());
    };
    return (
        <Sheet title={name}>
            <AppText color="secondaryText" selectable>
                {isolateLeftToRight(formatter.formatPosition(position))}
            </AppText>
            <Button
                icon="navigation-variant"
                label={t('waypoint.navigate')}
                onPress={() =>
                    dispatch(
                        requestLocationIntent({
                            type: 'navigate',
                            target: { ...position, name, subjectId: null },
                        }),
                    )
                }
            />
            <Row wrap>
                <Button
                    grow
                    compact
                    variant="tonal"
                    icon="map-marker-plus-outline"
                    label={t('pin.save')}
                    onPress={() => dispatch(openSheet({ type: 'newWaypoint', position, name }))}
                />
                <Button
                    grow
                    compact
                    variant="tonal"
                    icon="close"
                    label={t('pin.remove')}
                    onPress={removePin}
                />
            </Row>
        </Sheet>
    );
}
