import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button/IconButton';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { useStyles } from './style';
import { BareInput } from './TextField';

interface Props {
    label: string;
    value: string;
    onChangeText(text: string): void;
}

export function SearchField(props: Props) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Row style={styles.search}>
            <Icon name="magnify" size={20} color="secondaryText" />
            <BareInput
                {...props}
                placeholder={props.label}
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.searchInput}
            />
            {props.value !== '' && (
                <IconButton
                    icon="close"
                    label={t('common.clear')}
                    onPress={() => props.onChangeText('')}
                />
            )}
        </Row>
    );
}
