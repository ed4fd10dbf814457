// Regenerates the images, sounds and licence list under assets/. The results are committed.
import { writeAppIcons } from './appIcons';
import { writeLicences } from './licences';
import { writeMapImages } from './mapImages';
import { writeSounds } from './sounds';

writeAppIcons();
writeMapImages();
writeSounds();
writeLicences();
