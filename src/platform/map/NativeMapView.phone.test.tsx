import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { NativeMapView } from './NativeMapView';

jest.useFakeTimers();

const CAMERA = { lat: 46, lon: 8, zoom: 12, bearingDeg: 0 };
const TILES = {
    id: 'topo',
    type: 'raster',
    urlTemplate: 'file:///tiles/{z}/{x}/{y}',
    maxZoom: 16,
    revision: 0,
    layers: [{ id: 'raster', type: 'raster' }],
};

function createMap(props = {}) {
    return (
        <NativeMapView
            initialCamera={CAMERA}
            background={{ id: 'grid' }}
            tiles={TILES}
            overlays={[]}
            {...props}
        />
    );
}

const listProps = (type) => screen.UNSAFE_getAllByType(type).map((element) => element.props);

test('new tiles mount a source above the background and then drop the old one', () => {
    render(createMap());
    screen.rerender(createMap({ tiles: { ...TILES, revision: 1 } }));
    expect(listProps('Layer')).toMatchObject([
        { id: 'topo-0-0' },
        { id: 'topo-1-0', afterId: 'grid' },
    ]);
    act(() => jest.advanceTimersByTime(500));
    expect(listProps('RasterSource')).toMatchObject([
        { id: 'topo-1', tiles: [TILES.urlTemplate], tileSize: 256, maxzoom: 16 },
    ]);
});

test('a camera move before the style has loaded is made afterwards', () => {
    const ref = createRef();
    const jumpTo = jest.fn();
    render(createMap({ ref }), { createNodeMock: () => ({ jumpTo }) });
    ref.current.moveCamera({ ...CAMERA, zoom: 15 }, 0);
    expect(jumpTo).not.toHaveBeenCalled();
    listProps('Map')[0].onDidFinishLoadingStyle();
    expect(jumpTo).toHaveBeenCalledWith({ center: [8, 46], zoom: 15, bearing: 0 });
});

test("the app's own animation is not reported as a gesture, which would end follow-me", () => {
    const onCameraMove = jest.fn();
    render(createMap({ onCameraMove }));
    const nativeEvent = {
        center: [8, 46],
        zoom: 12,
        bearing: 0,
        animated: true,
        userInteraction: Platform.OS === 'android',
    };
    listProps('Map')[0].onRegionIsChanging({ nativeEvent });
    expect(onCameraMove).toHaveBeenCalledWith(CAMERA, false);
});

test('a movable map never sets dragPan, which would cancel the long press on Android', () => {
    render(createMap({ isMoveEnabled: true }));
    expect(listProps('Map')[0].dragPan).toBeUndefined();
    screen.rerender(createMap({ isMoveEnabled: false }));
    expect(listProps('Map')[0].dragPan).toBeUndefined();
});
