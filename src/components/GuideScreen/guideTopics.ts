import type { IconName } from '../Icon/Icon';

/** Each topic has four steps; a step's icon is that of the control that it describes. */
export const GUIDE_TOPICS = {
    firstSteps: {
        icon: 'map-outline',
        stepIcons: ['gesture-spread', 'layers-outline', 'crosshairs-gps', 'share-variant'],
    },
    recording: {
        icon: 'record-circle-outline',
        stepIcons: ['record-circle-outline', 'pause', 'stop', 'timer-alert-outline'],
    },
    following: {
        icon: 'navigation-variant',
        stepIcons: [
            'navigation-variant',
            'bell-cog-outline',
            'bell-off-outline',
            'keyboard-return',
        ],
    },
    offlineMaps: {
        icon: 'download-box-outline',
        stepIcons: ['download', 'layers-outline', 'pause', 'broom'],
    },
    planning: {
        icon: 'pencil-ruler',
        stepIcons: ['vector-polyline', 'gesture-tap-hold', 'chart-areaspline', 'ruler'],
    },
    waypoints: {
        icon: 'map-marker-multiple-outline',
        stepIcons: [
            'map-marker-plus-outline',
            'navigation-variant',
            'weather-partly-cloudy',
            'compass-outline',
        ],
    },
    files: {
        icon: 'archive-outline',
        stepIcons: [
            'file-import-outline',
            'export-variant',
            'archive-arrow-up-outline',
            'archive-arrow-down-outline',
        ],
    },
    permissions: {
        icon: 'battery-heart-variant',
        stepIcons: ['crosshairs-gps', 'hiking', 'bell-outline', 'battery-heart-variant'],
    },
    privacy: {
        icon: 'shield-lock-outline',
        stepIcons: ['cellphone-lock', 'map-outline', 'weather-partly-cloudy', 'cloud-off-outline'],
    },
} satisfies Record<string, { icon: IconName; stepIcons: [IconName, IconName, IconName, IconName] }>;

export type GuideTopic = keyof typeof GUIDE_TOPICS;
