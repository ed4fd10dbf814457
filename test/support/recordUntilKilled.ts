// A child process that records to the directory in argv and prints each acknowledged timestamp.
import { writeSync } from 'node:fs';
import { TestHiker } from './TestHiker';

async function recordUntilKilled(dataDirectory) {
    const hiker = await TestHiker.create({ dataDirectory });
    await hiker.hike.startRecording();
    // Stepping back repeats the last fix, as the system does after a process has died.
    const { lastFixAtMs } = hiker.hike.recorder.status;
    if (lastFixAtMs) hiker.phone.setTime(lastFixAtMs - 10_000);
    for (;;) {
        // At ten-second intervals every fix becomes a point.
        hiker.skipTime(9);
        const location = hiker.createLocation();
        await hiker.installation.deliverLocations([location]);
        writeSync(process.stdout.fd, `${location.timestamp}\n`);
    }
}

recordUntilKilled(process.argv[2]);
