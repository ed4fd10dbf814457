import chevron from '../../../../assets/map/chevron.png';
import finishFlag from '../../../../assets/map/finish-flag.png';
import grid from '../../../../assets/map/grid.png';
import headingCone from '../../../../assets/map/heading-cone.png';
import bridge from '../../../../assets/symbols/bridge.png';
import cairn from '../../../../assets/symbols/cairn.png';
import campsite from '../../../../assets/symbols/campsite.png';
import cave from '../../../../assets/symbols/cave.png';
import danger from '../../../../assets/symbols/danger.png';
import drinkingWater from '../../../../assets/symbols/drinking-water.png';
import firstAid from '../../../../assets/symbols/first-aid.png';
import flag from '../../../../assets/symbols/flag.png';
import forest from '../../../../assets/symbols/forest.png';
import hut from '../../../../assets/symbols/hut.png';
import information from '../../../../assets/symbols/information.png';
import junction from '../../../../assets/symbols/junction.png';
import lodging from '../../../../assets/symbols/lodging.png';
import parking from '../../../../assets/symbols/parking.png';
import pass from '../../../../assets/symbols/pass.png';
import picnic from '../../../../assets/symbols/picnic.png';
import pin from '../../../../assets/symbols/pin.png';
import restaurant from '../../../../assets/symbols/restaurant.png';
import ruins from '../../../../assets/symbols/ruins.png';
import shelter from '../../../../assets/symbols/shelter.png';
import shop from '../../../../assets/symbols/shop.png';
import spring from '../../../../assets/symbols/spring.png';
import summit from '../../../../assets/symbols/summit.png';
import swimming from '../../../../assets/symbols/swimming.png';
import toilets from '../../../../assets/symbols/toilets.png';
import tower from '../../../../assets/symbols/tower.png';
import trailhead from '../../../../assets/symbols/trailhead.png';
import transport from '../../../../assets/symbols/transport.png';
import viewpoint from '../../../../assets/symbols/viewpoint.png';
import waterfall from '../../../../assets/symbols/waterfall.png';
import wildlife from '../../../../assets/symbols/wildlife.png';
import worship from '../../../../assets/symbols/worship.png';
import type { MapImage } from '../../../ports/mapView';

const TINTABLE_SOURCES = {
    chevron,
    'finish-flag': finishFlag,
    pin,
    flag,
    summit,
    pass,
    trailhead,
    junction,
    cairn,
    viewpoint,
    campsite,
    hut,
    shelter,
    lodging,
    picnic,
    'drinking-water': drinkingWater,
    spring,
    waterfall,
    swimming,
    bridge,
    cave,
    forest,
    wildlife,
    ruins,
    worship,
    tower,
    danger,
    'first-aid': firstAid,
    information,
    toilets,
    restaurant,
    shop,
    parking,
    transport,
};

export type MapImageName = keyof typeof TINTABLE_SOURCES;

export const MAP_IMAGES: Record<string, MapImage> = {
    grid: { source: grid, sdf: false },
    'heading-cone': { source: headingCone, sdf: false },
    ...Object.fromEntries(
        Object.entries(TINTABLE_SOURCES).map(([name, source]) => [name, { source, sdf: true }]),
    ),
};
