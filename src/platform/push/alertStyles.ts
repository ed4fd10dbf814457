import alarmAsset from '../../../assets/sounds/alarm.wav';
import chimeAsset from '../../../assets/sounds/chime.wav';
import type { PushAlert } from '../../ports/pushChannel';

export interface AlertStyle {
    isUrgent: boolean;
    soundFileName: string;
    soundAsset: number;
    /** Alternating pauses and pulses. */
    vibrationPatternMs: number[];
}

export const URGENT_STYLE: AlertStyle = {
    isUrgent: true,
    soundFileName: 'alarm.wav',
    soundAsset: alarmAsset,
    vibrationPatternMs: [0, 600, 200, 600, 200, 600],
};

const GENTLE_STYLE: AlertStyle = {
    isUrgent: false,
    soundFileName: 'chime.wav',
    soundAsset: chimeAsset,
    vibrationPatternMs: [0, 250],
};

export function getAlertStyle({ kind }: PushAlert): AlertStyle {
    return kind === 'backOnRoute' || kind === 'arrival' ? GENTLE_STYLE : URGENT_STYLE;
}
