import { useState } from 'react';
import { toLatLon } from '../../geo/sphere';
import type { WaypointDraft } from '../../model/waypoint';
import { useFormatter } from '../../providers/runtime';
import { parseCoordinates } from '../../services/waypoints/parseCoordinates';
import { parseElevationInput } from '../../services/waypoints/parseElevationInput';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';

export type EditableWaypoint = Omit<WaypointDraft, 'createdAt'>;

export function useWaypointForm(waypoint: EditableWaypoint) {
    const formatter = useFormatter();
    const { language } = useAppSelector(selectSettings);
    const unitSizeM = formatter.units.length.size;
    const [initialValues] = useState({
        name: waypoint.name,
        symbol: waypoint.symbol,
        colour: waypoint.colour,
        note: waypoint.note,
        coordinates: formatter.formatPosition(waypoint),
        elevation: waypoint.eleM === null ? '' : String(Math.round(waypoint.eleM / unitSizeM)),
    });
    const [values, setValues] = useState(initialValues);
    const { coordinates, elevation, ...plainFields } = values;

    // An untouched field keeps the stored value, which is more precise than its text.
    const position =
        coordinates === initialValues.coordinates
            ? toLatLon(waypoint)
            : parseCoordinates(coordinates, language);
    const eleM =
        elevation === initialValues.elevation
            ? undefined
            : parseElevationInput(elevation, unitSizeM);
    const isElevationInvalid = Number.isNaN(eleM);

    return {
        values,
        updateValues: (changes: Partial<typeof values>) =>
            setValues((current) => ({ ...current, ...changes })),
        isDirty: values !== initialValues,
        coordinateProblem: typeof position === 'string' ? position : null,
        isElevationInvalid,
        /** Null while a field is invalid. */
        fields:
            typeof position === 'string' || isElevationInvalid
                ? null
                : { ...plainFields, ...position, eleM },
    };
}
