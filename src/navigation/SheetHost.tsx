import { AlertsSheet } from '../components/AlertSettings/AlertsSheet';
import { RestoreSheet } from '../components/BackupScreen/RestoreSheet';
import { RestoreSummarySheet } from '../components/BackupScreen/RestoreSummarySheet';
import { DistantRecordingSheet } from '../components/GuidanceStrip/DistantRecordingSheet';
import { ImportSummarySheet } from '../components/ImportSummary/ImportSummarySheet';
import { LayersSheet } from '../components/LayersSheet/LayersSheet';
import { MenuSheet } from '../components/MapScreen/MenuSheet';
import { PinSheet } from '../components/MapScreen/PinSheet';
import { ToolsSheet } from '../components/MapScreen/ToolsSheet';
import { PermissionSheet } from '../components/Permissions/PermissionSheet';
import { ReadinessSheet } from '../components/Permissions/ReadinessSheet';
import { SaveRecordingSheet } from '../components/StatsBar/SaveRecordingSheet';
import { RenameTrackSheet } from '../components/TrackActions/RenameTrackSheet';
import { TrackSheet } from '../components/TrackActions/TrackSheet';
import { CoordinatesSheet } from '../components/Waypoint/CoordinatesSheet';
import { EditWaypointSheet, NewWaypointSheet } from '../components/Waypoint/WaypointEditorSheet';
import { WaypointSheet } from '../components/Waypoint/WaypointSheet';
import type { SheetState } from '../store/sheets';

/** Sheets are rendered beside the navigator, so that they cover the tab bar. */
export function SheetHost({ sheet }: { sheet: SheetState }) {
    switch (sheet.type) {
        case 'layers':
            return <LayersSheet />;
        case 'tools':
            return <ToolsSheet />;
        case 'menu':
            return <MenuSheet />;
        case 'readiness':
            return <ReadinessSheet />;
        case 'alerts':
            return <AlertsSheet />;
        case 'saveRecording':
            return <SaveRecordingSheet />;
        case 'coordinates':
            return <CoordinatesSheet />;
        case 'permission':
            return <PermissionSheet {...sheet} />;
        case 'distantRecording':
            return <DistantRecordingSheet {...sheet} />;
        case 'track':
            return <TrackSheet {...sheet} />;
        case 'renameTrack':
            return <RenameTrackSheet {...sheet} />;
        case 'waypoint':
            return <WaypointSheet {...sheet} />;
        case 'editWaypoint':
            return <EditWaypointSheet {...sheet} />;
        case 'newWaypoint':
            return <NewWaypointSheet {...sheet} />;
        case 'pin':
            return <PinSheet {...sheet} />;
        case 'importSummary':
            return <ImportSummarySheet {...sheet} />;
        case 'restore':
            return <RestoreSheet {...sheet} />;
        case 'restoreSummary':
            return <RestoreSummarySheet {...sheet} />;
    }
}
