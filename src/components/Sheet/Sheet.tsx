import BottomSheet, {
    BottomSheetScrollView,
    type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, type Ref, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useAppDispatch } from '../../store/hooks';
import { closeSheet, setHasUnsavedInput } from '../../store/uiSlice';
import { SPACING, TOUCH_SIZE } from '../../theme/metrics';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { useStyles } from './style';

export const IsInsideSheetContext = createContext(false);

const ANIMATION = { duration: 220 };

interface Props {
    title: string;
    icon?: IconName;
    /** Replaces the default heading and stays in view; `title` remains the accessible name. */
    header?: ReactNode;
    /** Dismissing then asks first. */
    hasUnsavedChanges?: boolean;
    /** For a sheet that a screen holds in its own state rather than in the store. */
    onClose?(): void;
    scrollRef?: Ref<BottomSheetScrollViewMethods>;
    children: ReactNode;
}

// The library's own background and handle announce untranslated English labels.
function SheetBackground({ style }: Pick<ViewProps, 'style'>) {
    return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
    const styles = useStyles();
    return (
        <View style={styles.handleArea}>
            <View style={styles.handle} />
        </View>
    );
}

/** Opens when mounted. Render it last in a full-screen parent. */
export function Sheet({
    title,
    icon,
    header,
    hasUnsavedChanges,
    onClose,
    scrollRef,
    children,
}: Props) {
    const { t } = useTranslation();
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const insets = useSafeAreaInsets();
    const confirmDiscard = useDiscardConfirmation();
    const sheetRef = useRef<BottomSheet>(null);
    const animatedIndex = useSharedValue(-1);
    const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

    const dismissSheet = async () => {
        Keyboard.dismiss();
        if (!hasUnsavedChanges || (await confirmDiscard())) sheetRef.current?.close();
    };
    useBackButton(dismissSheet);
    useEffect(() => {
        if (!hasUnsavedChanges) return;
        dispatch(setHasUnsavedInput(true));
        return () => void dispatch(setHasUnsavedInput(false));
    }, [dispatch, hasUnsavedChanges]);

    return (
        <View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            aria-label={title}
            style={styles.overlay}
        >
            <Animated.View style={[styles.backdrop, backdropStyle]} />
            <Pressable
                role="button"
                aria-label={t('common.close')}
                onPress={dismissSheet}
                style={styles.overlay}
            />
            <BottomSheet
                ref={sheetRef}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
                animatedIndex={animatedIndex}
                animationConfigs={ANIMATION}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHandle}
                topInset={insets.top + TOUCH_SIZE / 2}
                enablePanDownToClose={!hasUnsavedChanges}
                // Leaves horizontal drags to the sliders inside the sheet.
                activeOffsetY={[-SPACING.sm, SPACING.sm]}
                failOffsetX={[-SPACING.sm, SPACING.sm]}
                keyboardBlurBehavior="restore"
                onClose={onClose ?? (() => dispatch(closeSheet()))}
            >
                <BottomSheetScrollView
                    ref={scrollRef}
                    keyboardShouldPersistTaps="handled"
                    stickyHeaderIndices={header ? [0] : undefined}
                >
                    <View style={[styles.content, styles.header]}>
                        {icon && (
                            <View style={styles.iconTile}>
                                <Icon name={icon} color="black" />
                            </View>
                        )}
                        {header ?? <AppText variant="heading">{title}</AppText>}
                    </View>
                    <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
                        <IsInsideSheetContext value>{children}</IsInsideSheetContext>
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </View>
    );
}
