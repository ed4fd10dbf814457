// Regenerates the images and sounds under assets/. The results are committed.
import { writeAppIcons } from './appIcons';
import { writeMapImages } from './mapImages';
import { writeSounds } from './sounds';

writeAppIcons();
writeMapImages();
writeSounds();
