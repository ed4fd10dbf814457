import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { LatLon } from '../../geo/sphere';
import { useWaypoint } from '../../hooks/useWaypoint';
import { WAYPOINT_COLOURS, WAYPOINT_DEFAULTS, WAYPOINT_SYMBOLS } from '../../model/waypoint';
import { useFormatter } from '../../providers/runtime';
import { ELEVATION_RANGE_M } from '../../services/waypoints/parseElevationInput';
import { useAppDispatch } from '../../store/hooks';
import { saveWaypoint } from '../../store/thunks/waypoints';
import { useColors } from '../../theme/useColors';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { ColourPicker } from '../Form/ColourPicker';
import { OptionGrid } from '../Form/OptionGrid';
import { TextField } from '../Form/TextField';
import { Row } from '../Layout/Layout';
import { Sheet } from '../Sheet/Sheet';
import { CoordinatesField } from './CoordinatesField';
import { SymbolBadge } from './SymbolBadge';
import { type EditableWaypoint, useWaypointForm } from './useWaypointForm';

export function NewWaypointSheet({
    position,
    name,
    isPositionTyped,
}: {
    position: LatLon;
    name: string;
    isPositionTyped?: boolean;
}) {
    return (
        <WaypointEditorSheet
            waypointId={null}
            waypoint={{ ...WAYPOINT_DEFAULTS, ...position, name }}
            isPositionTyped={isPositionTyped}
        />
    );
}

export function EditWaypointSheet({ waypointId }: { waypointId: string }) {
    const waypoint = useWaypoint(waypointId);
    return waypoint && <WaypointEditorSheet waypointId={waypointId} waypoint={waypoint} />;
}

function WaypointEditorSheet({
    waypointId,
    waypoint,
    isPositionTyped,
}: {
    waypointId: string | null;
    waypoint: EditableWaypoint;
    isPositionTyped?: boolean;
}) {
    const { t } = useTranslation();
    const colors = useColors();
    const dispatch = useAppDispatch();
    const formatter = useFormatter();
    const { values, updateValues, fields, ...form } = useWaypointForm(waypoint);
    const [submission, setSubmission] = useState<'none' | 'pending' | 'attempted'>('none');
    const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
    const showsErrors = submission !== 'none';
    const title = t(waypointId ? 'waypoint.editTitle' : 'waypoint.newTitle');
    const defaultName =
        values.symbol === 'pin' ? t('waypoints.unnamed') : t(`symbol.${values.symbol}`);
    const [min, max] = [ELEVATION_RANGE_M.min, ELEVATION_RANGE_M.max].map((eleM) =>
        formatter.formatLength(eleM),
    );

    const submitForm = async () => {
        setSubmission('pending');
        if (fields)
            await dispatch(
                saveWaypoint(waypointId, { ...fields, name: fields.name.trim() || defaultName }),
            );
        // Save is in the sticky header, so the invalid field may be scrolled out of view.
        else scrollRef.current?.scrollTo({ y: 0 });
        setSubmission('attempted');
    };
    const header = (
        <Row>
            <AppText fill variant="heading">
                {title}
            </AppText>
            <Button
                label={t('common.save')}
                loading={submission === 'pending'}
                onPress={submitForm}
            />
        </Row>
    );
    return (
        <Sheet
            title={title}
            header={header}
            hasUnsavedChanges={form.isDirty || isPositionTyped}
            scrollRef={scrollRef}
        >
            <TextField
                label={t('common.name')}
                value={values.name}
                placeholder={defaultName}
                onChangeText={(name) => updateValues({ name })}
            />
            <CoordinatesField
                value={values.coordinates}
                problem={showsErrors ? form.coordinateProblem : null}
                onChangeText={(coordinates) => updateValues({ coordinates })}
            />
            <TextField
                label={`${t('figure.elevation')} (${max.unit})`}
                value={values.elevation}
                placeholder={t('waypoint.automaticElevation')}
                // The only keypad with both digits and a minus sign differs between the systems.
                keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
                error={
                    showsErrors && form.isElevationInvalid
                        ? t('waypoint.elevationRange', { min: min.text, max: max.text })
                        : undefined
                }
                onChangeText={(elevation) => updateValues({ elevation })}
            />
            <TextField
                multiline
                label={t('waypoint.note')}
                value={values.note}
                onChangeText={(note) => updateValues({ note })}
            />
            <OptionGrid
                label={t('waypoint.symbol')}
                values={WAYPOINT_SYMBOLS}
                selectedValue={values.symbol}
                getLabel={(symbol) => t(`symbol.${symbol}`)}
                onSelect={(symbol) => updateValues({ symbol })}
                renderOption={(symbol, isSelected) => (
                    <SymbolBadge
                        symbol={symbol}
                        size={isSelected ? 48 : 38}
                        background={
                            isSelected ? WAYPOINT_COLOURS[values.colour] : colors.background
                        }
                    />
                )}
            />
            <ColourPicker
                palette={WAYPOINT_COLOURS}
                selectedHex={WAYPOINT_COLOURS[values.colour]}
                onSelect={(colour) => updateValues({ colour })}
            />
        </Sheet>
    );
}
