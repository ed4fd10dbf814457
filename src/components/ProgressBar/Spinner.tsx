import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../theme/useColors';
import { useStyles } from './style';

export function Spinner() {
    const { t } = useTranslation();
    return (
        <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={useColors().primary}
            style={useStyles().spinner}
        />
    );
}
