import type { Viewport } from '../../geo/viewport';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import type { MapStyle } from '../../model/settings';
import { useRunAction, useServices } from '../../providers/runtime';
import { getMapCredits } from '../../services/tiles/tileProviders';
import { AppText } from '../AppText/AppText';
import { LeftToRight } from '../Layout/Layout';
import { styles } from './style';
import { useMapStyle } from './useMapStyle';

/** Providers prescribe the wording of their credit, so it is not translated. */
export function MapCredit({ viewport, mapStyle }: { viewport: Viewport; mapStyle?: MapStyle }) {
    const { clock } = useServices();
    const runAction = useRunAction();
    const credits = getMapCredits(useMapStyle(mapStyle), viewport.getBounds(), clock.getTimeMs());
    return (
        <LeftToRight style={styles.credit}>
            {credits.map(({ text, url }) => (
                <AppText
                    key={url}
                    role="link"
                    variant="footnote"
                    color="black"
                    maxFontSizeMultiplier={1.2}
                    style={styles.creditText}
                    onPress={() => runAction(({ links }) => links.openUrl(url))}
                >
                    {isolateLeftToRight(text)}
                </AppText>
            ))}
        </LeftToRight>
    );
}
