import { toFileName } from './ExportService';

test.each([
    ['Žbevnica loop', 'Žbevnica loop.gpx'],
    ['../../etc/passwd', 'etc passwd.gpx'],
    ['5/6/2026: "A" 100% #1?', '5 6 2026 A 100 1.gpx'],
    ['...', 'Tarnway.gpx'],
    ['🏔'.repeat(100), `${'🏔'.repeat(60)}.gpx`],
])('the title %s gives the file name %s', (title, expected) => {
    expect(toFileName(title, 'gpx')).toBe(expected);
});
