import { WaveFile } from 'wavefile';
import { writeAsset } from './assetFiles';

interface Note {
    startS: number;
    durationS: number;
    frequencyHz: number;
}

const SAMPLE_RATE_HZ = 22_050;
const RAMP_S = 0.008;

function synthesizeWave(
    notes: Note[],
    { volume, decayPerS }: { volume: number; decayPerS: number },
): Uint8Array {
    const totalS = Math.max(...notes.map((note) => note.startS + note.durationS));
    const samples = Int16Array.from({ length: totalS * SAMPLE_RATE_HZ }, (_sample, index) => {
        const amplitudes = notes.map(({ startS, durationS, frequencyHz }) => {
            const timeS = index / SAMPLE_RATE_HZ - startS;
            const ramp = Math.max(0, Math.min(1, timeS / RAMP_S, (durationS - timeS) / RAMP_S));
            return (
                ramp * Math.exp(-decayPerS * timeS) * Math.sin(2 * Math.PI * frequencyHz * timeS)
            );
        });
        return 32_767 * volume * amplitudes.reduce((sum, amplitude) => sum + amplitude);
    });
    const wave = new WaveFile();
    wave.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
    return wave.toBuffer();
}

export function writeSounds(): void {
    // Three falling pairs around 2 kHz, where phone speakers are loudest.
    const alarmNotes = [0, 0.5, 1].flatMap((startS) => [
        { startS, durationS: 0.16, frequencyHz: 2349 },
        { startS: startS + 0.18, durationS: 0.2, frequencyHz: 1760 },
    ]);
    writeAsset('sounds/alarm.wav', synthesizeWave(alarmNotes, { volume: 0.95, decayPerS: 0 }));

    const chimeNotes = [
        { startS: 0, durationS: 0.7, frequencyHz: 784 },
        { startS: 0.18, durationS: 0.8, frequencyHz: 1175 },
    ];
    writeAsset('sounds/chime.wav', synthesizeWave(chimeNotes, { volume: 0.5, decayPerS: 5 }));
}
