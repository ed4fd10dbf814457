export const OPEN_METEO_URL = 'https://open-meteo.com/';

/** The sources of the relief tiles, whose licences require each to be named. */
export const TERRAIN_SOURCES = [
    'ArcticDEM (DigitalGlobe; NSF 1043681, 1559691, 1542736)',
    '© Commonwealth of Australia (Geoscience Australia) 2017',
    '© offene Daten Österreichs, DGM Österreich',
    'Open Government Licence – Canada',
    'EU-DEM (Copernicus, funded by the European Union)',
    'ETOPO1 (NOAA)',
    'INEGI Continental relief 2016',
    'Land Information New Zealand and the New Zealand Government, Crown copyright 2011',
    '© Kartverket',
    '© Environment Agency 2015',
    '3DEP, GMTED2010, SRTM (U.S. Geological Survey)',
];
