import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText/AppText';
import { MapButton } from '../Button/IconButton';
import { Row } from '../Layout/Layout';
import { useStyles } from './style';

export function BackButton() {
    const { t } = useTranslation();
    return (
        <MapButton icon="arrow-left" label={t('common.back')} onPress={useNavigation().goBack} />
    );
}

/** The page background, clear of the status bar and the keyboard. */
export function PageFrame({ children }: { children: ReactNode }) {
    const styles = useStyles();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}
        >
            {children}
        </KeyboardAvoidingView>
    );
}

interface Props {
    title: string;
    /** True for a screen above the tabs, which has a back button and no tab bar below it. */
    isStacked?: boolean;
    scrollRef?: Ref<ScrollView>;
    children: ReactNode;
}

export function Page({ title, isStacked, scrollRef, children }: Props) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <PageFrame>
            {isStacked && (
                <Row gap="md" style={styles.header}>
                    <BackButton />
                    <AppText fill variant="heading">
                        {title}
                    </AppText>
                </Row>
            )}
            <ScrollView
                ref={scrollRef}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                {!isStacked && (
                    <AppText variant="title" style={styles.title}>
                        {title}
                    </AppText>
                )}
                {children}
                {isStacked && <View style={{ height: insets.bottom }} />}
            </ScrollView>
        </PageFrame>
    );
}
