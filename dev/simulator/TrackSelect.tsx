import { useEffect, useState } from 'react';
import type { Track } from '../../src/model/track';
import { selectTrack, selectTracks } from '../../src/storage/tracks';
import { Select } from './controls';
import type { TrailSimulator } from './TrailSimulator';
import { useSimulatorState } from './useSimulatorState';

/** Lists all tracks only on use: the query would delay the app's launch on the shared database. */
export function TrackSelect({ simulator }: { simulator: TrailSimulator }) {
    const { chosenTrackId } = useSimulatorState(simulator).simulatorState;
    const [tracks, setTracks] = useState<Track[]>([]);

    useEffect(() => {
        void simulator.getCoreServices().then(async ({ database }) => {
            const chosenTrack = await selectTrack(database, simulator.state.chosenTrackId);
            if (chosenTrack) setTracks([chosenTrack]);
        });
    }, [simulator]);

    const loadAllTracks = async () =>
        setTracks(await selectTracks((await simulator.getCoreServices()).database));
    const trackNames = Object.fromEntries(tracks.map(({ id, name }) => [id, name]));
    return (
        <div onPointerEnter={loadAllTracks} onFocus={loadAllTracks}>
            <Select
                label="Walks"
                value={chosenTrackId}
                options={{ '': 'The followed track', ...trackNames }}
                onChange={(trackId) => simulator.updateState({ chosenTrackId: trackId })}
            />
        </div>
    );
}
