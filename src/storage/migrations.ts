// A released migration is never edited: append a new one.

export const MAIN_DATABASE_FILE = 'tarnway.db';
export const TILE_DATABASE_FILE = 'tiles.db';

const MAIN_SCHEMA_1 = `
    CREATE TABLE tracks (
        key INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        status TEXT NOT NULL CHECK (status IN ('recording', 'staged', 'saved', 'deleted')),
        name TEXT NOT NULL,
        kind TEXT NOT NULL,
        createdAt TEXT NOT NULL,
        colour TEXT NOT NULL,
        visible INTEGER NOT NULL,
        isSample INTEGER NOT NULL,
        pointCount INTEGER NOT NULL DEFAULT 0,
        distanceM REAL NOT NULL DEFAULT 0,
        ascentM REAL NOT NULL DEFAULT 0,
        descentM REAL NOT NULL DEFAULT 0,
        durationS REAL,
        movingS REAL,
        maxEleM REAL,
        west REAL,
        south REAL,
        east REAL,
        north REAL,
        thumbnailPath TEXT,
        fingerprint TEXT
    );
    CREATE INDEX tracksByStatus ON tracks (status, createdAt);

    CREATE TABLE trackPoints (
        trackKey INTEGER NOT NULL REFERENCES tracks (key) ON DELETE CASCADE,
        seq INTEGER NOT NULL,
        segment INTEGER NOT NULL,
        lat REAL NOT NULL,
        lon REAL NOT NULL,
        eleM REAL,
        timeMs INTEGER,
        PRIMARY KEY (trackKey, seq)
    ) WITHOUT ROWID;

    CREATE TABLE trackShapes (
        trackId TEXT PRIMARY KEY REFERENCES tracks (id) ON DELETE CASCADE,
        overview TEXT NOT NULL,
        profile TEXT NOT NULL,
        outline TEXT NOT NULL
    );

    CREATE TABLE recording (
        singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
        session TEXT NOT NULL
    );

    CREATE TABLE guidance (
        singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
        session TEXT NOT NULL
    );

    CREATE TABLE guidanceRoute (
        singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
        geometry BLOB NOT NULL
    );

    CREATE TABLE waypoints (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        lat REAL NOT NULL,
        lon REAL NOT NULL,
        eleM REAL,
        eleSource TEXT NOT NULL,
        symbol TEXT NOT NULL,
        colour TEXT NOT NULL,
        note TEXT NOT NULL,
        createdAt TEXT NOT NULL,
        isSample INTEGER NOT NULL
    );

    CREATE TABLE weatherCache (
        waypointId TEXT PRIMARY KEY REFERENCES waypoints (id) ON DELETE CASCADE,
        locationKey TEXT NOT NULL,
        fetchedAt TEXT NOT NULL,
        payload TEXT NOT NULL
    );

    CREATE TABLE regions (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        style TEXT NOT NULL,
        bbox TEXT NOT NULL,
        minZoom INTEGER NOT NULL,
        maxZoom INTEGER NOT NULL,
        tileCount INTEGER NOT NULL,
        bytes INTEGER NOT NULL,
        state TEXT NOT NULL,
        progress REAL NOT NULL,
        failure TEXT
    );

    CREATE TABLE settings (
        name TEXT PRIMARY KEY,
        value TEXT NOT NULL,
        origin TEXT NOT NULL CHECK (origin IN ('user', 'backup'))
    );

    CREATE TABLE deviceState (
        name TEXT PRIMARY KEY,
        value TEXT NOT NULL
    )`;

/** With these, the map reads only the rows in view, whatever the size of the library. */
const MAIN_SCHEMA_2 = `
    CREATE INDEX waypointsByPosition ON waypoints (lat, lon);
    CREATE INDEX tracksByBounds ON tracks (status, visible, north, south, east, west);
    DROP INDEX tracksByStatus`;

const TILE_SCHEMA_1 = `
    CREATE TABLE tiles (
        tileKey TEXT PRIMARY KEY,
        bytes INTEGER NOT NULL,
        etag TEXT,
        expiresAtMs INTEGER NOT NULL,
        usedAtMs INTEGER NOT NULL,
        isPinned INTEGER NOT NULL
    ) WITHOUT ROWID;
    CREATE INDEX tilesByUse ON tiles (isPinned, usedAtMs, bytes);

    CREATE TABLE regionTiles (
        regionId TEXT NOT NULL,
        tileKey TEXT NOT NULL,
        PRIMARY KEY (regionId, tileKey)
    ) WITHOUT ROWID;
    CREATE INDEX regionTilesByTile ON regionTiles (tileKey);

    CREATE TRIGGER pinTile AFTER INSERT ON regionTiles BEGIN
        UPDATE tiles SET isPinned = 1 WHERE tileKey = NEW.tileKey;
    END;
    CREATE TRIGGER unpinTile AFTER DELETE ON regionTiles BEGIN
        UPDATE tiles SET isPinned = EXISTS (SELECT 1 FROM regionTiles WHERE tileKey = OLD.tileKey)
        WHERE tileKey = OLD.tileKey;
    END`;

export const MAIN_MIGRATIONS = [MAIN_SCHEMA_1, MAIN_SCHEMA_2];
export const TILE_MIGRATIONS = [TILE_SCHEMA_1];
