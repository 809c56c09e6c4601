import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { durations, spacing } from '@/theme/tokens';
import { ThemeContext, useTheme } from '@/theme/useTheme';

import { DiscardDialog } from '../DiscardDialog';
import { useToastPlacement } from '../toast/useToastPlacement';
import { SheetBackground } from './SheetBackground';
import { RegisterSheetContext } from './sheetContexts';
import type { SheetContent, SheetFrameProps } from './SheetFrame';
import { SheetLayer } from './SheetLayer';
import { SheetOutlet } from './SheetOutlet';

export interface OpenSheetProps extends SheetContent {
  /** Called when the user closes the sheet. The caller then unmounts it or clears `isOpen`. */
  onClose: () => void;
  /** Asks for confirmation before closing. */
  isDirty?: boolean;
}

const ANIMATION_CONFIG = { duration: durations.slow, easing: Easing.out(Easing.cubic) };

/** The snap point that the opening animation heads for until the content has been measured. */
const ESTIMATED_HEIGHT = 240;

export function OpenSheet({ onClose, isDirty = false, ...content }: OpenSheetProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useContext(NavigationContext);
  const rootNavigation = useContext(NavigationContainerRefContext);
  const route = useContext(NavigationRouteContext);
  const registerSheet = useContext(RegisterSheetContext);
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const maxHeight = useWindowDimensions().height - topInset;
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  const [height, setHeight] = useState(ESTIMATED_HEIGHT);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const snapPoints = useMemo(() => [height], [height]);
  useToastPlacement('top', topInset);

  useEffect(() => {
    if (!registerSheet) {
      throw new Error('Sheet must be rendered inside a SheetProvider.');
    }
    Keyboard.dismiss();
    modalRef.current?.present();
    return registerSheet(sheetId);
  }, [registerSheet, sheetId]);

  function requestClose(): void {
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  const frameProps: SheetFrameProps = {
    ...content,
    isOverflowing: height > maxHeight,
    onRequestClose: requestClose,
    onHeightChange: setHeight,
    dialog: isConfirmingDiscard && (
      <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
    ),
  };
  const [frameStore] = useState(() => createStore(() => frameProps));
  useLayoutEffect(() => frameStore.setState(frameProps, true));

  // Also fires after the closing animation of an unmounted sheet, when another may be open.
  function handleDismiss(): void {
    if (modalRef.current) {
      onClose();
    }
  }

  // The latest listener runs first, so subscribing once per sheet makes Back close the top one.
  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  // A deep link can push a screen while the sheet is open. A dirty sheet stays above that screen
  // without asking, because iOS cannot present the dialog while the sheet's date picker is open.
  const handleNavigation = useEffectEvent(() => {
    if (!isDirty) onClose();
  });
  useEffect(() => {
    if (navigation) return navigation.addListener('blur', () => handleNavigation());
    // A sheet that is hosted above the navigator receives no `blur` event.
    return rootNavigation?.addListener('state', () => handleNavigation());
  }, [navigation, rootNavigation]);

  const renderLayer = useCallback(
    ({ children }: PropsWithChildren) => <SheetLayer sheetId={sheetId}>{children}</SheetLayer>,
    [sheetId],
  );

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDirty ? 0 : 'close'}
        onPress={() => setIsConfirmingDiscard(isDirty)}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [isDirty, styles],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose={!isDirty}
      stackBehavior="push"
      topInset={topInset}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={renderLayer}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      backdropComponent={renderBackdrop}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onDismiss={handleDismiss}
    >
      {/* The portal renders at SheetProvider, outside the contexts of the opening screen. */}
      <ThemeContext value={theme}>
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <SheetOutlet frameStore={frameStore} />
          </NavigationRouteContext>
        </NavigationContext>
      </ThemeContext>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
}));
