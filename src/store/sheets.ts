import type { LatLon } from '../geo/sphere';
import type { BackupArchive } from '../services/backup/BackupArchive';
import type { RestoreSummary } from '../services/backup/RestoreService';
import type { ImportSummary } from '../services/gpx/ImportService';
import type { GuidanceTarget } from '../services/guidance/TargetGuidance';
import type { SharedLocation } from '../services/links/locationLinks';

export type ReturnMode = 'retrace' | 'direct';

/** Something that the hiker has tapped and that cannot work without a position. */
export type LocationIntent =
    | { type: 'followMe' | 'record' | 'resume' | 'share' }
    | { type: 'follow'; trackId: string; reversed: boolean }
    | { type: 'navigate'; target: GuidanceTarget }
    | { type: 'returnToStart'; mode: ReturnMode; isConfirmed?: boolean };

export type SheetState =
    | {
          type:
              | 'layers'
              | 'tools'
              | 'menu'
              | 'readiness'
              | 'alerts'
              | 'saveRecording'
              | 'coordinates';
      }
    | { type: 'permission'; intent: LocationIntent }
    | { type: 'distantRecording'; mode: ReturnMode; trackName: string; distanceM: number | null }
    | { type: 'track' | 'renameTrack'; trackId: string }
    | { type: 'waypoint' | 'editWaypoint'; waypointId: string }
    | { type: 'newWaypoint'; position: LatLon; name: string; isPositionTyped?: boolean }
    | { type: 'pin'; location: SharedLocation }
    | { type: 'importSummary'; summary: ImportSummary }
    | { type: 'restore'; archive: BackupArchive }
    | { type: 'restoreSummary'; summary: RestoreSummary };
