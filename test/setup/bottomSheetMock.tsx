// The real sheet waits for native layout events, which Jest never sends, and the library's own mock
// shows every sheet permanently. This mock adds opening and closing, without animation, to that one.
import type {
  BottomSheetBackdropProps,
  BottomSheetModalProps,
  BottomSheetProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

type SetSheet = (id: string, sheet: ReactNode) => void;

const PortalContext = createContext<SetSheet | null>(null);
const CloseContext = createContext<() => void>(() => undefined);

/** As in the library, a modal renders here and cannot read contexts provided further down. */
function BottomSheetModalProvider({ children }: PropsWithChildren): ReactNode {
  const [sheets, setSheets] = useState<Record<string, ReactNode>>({});
  const [setSheet] = useState<SetSheet>(() => (id: string, sheet: ReactNode) => {
    setSheets((current) => ({ ...current, [id]: sheet }));
  });
  return (
    <PortalContext value={setSheet}>
      {children}
      {Object.entries(sheets).map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </PortalContext>
  );
}

function Portal({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const setSheet = useContext(PortalContext);
  if (!setSheet) throw new Error('BottomSheetModal requires a BottomSheetModalProvider.');
  useLayoutEffect(() => setSheet(id, children), [setSheet, id, children]);
  useLayoutEffect(() => () => setSheet(id, null), [setSheet, id]);
  return null;
}

function OpenSheet(props: BottomSheetProps & { close: () => void }): ReactNode {
  const { backdropComponent: Backdrop, handleComponent: Handle, footerComponent: Footer } = props;
  const zero = useSharedValue(0);
  const reportOpened = useEffectEvent(() => props.onChange?.(0, 0, 0));
  useEffect(() => reportOpened(), []);
  return (
    <CloseContext value={props.close}>
      {Backdrop && <Backdrop animatedIndex={zero} animatedPosition={zero} />}
      {Handle && <Handle animatedIndex={zero} animatedPosition={zero} />}
      {props.children}
      {Footer && <Footer animatedFooterPosition={zero} />}
    </CloseContext>
  );
}

interface SheetState {
  isOpen: boolean;
  close: () => void;
}

function useSheetState(
  ref: Ref<object> | undefined,
  isInitiallyOpen: boolean,
  onClosed: () => void,
): SheetState {
  const [status, setStatus] = useState(isInitiallyOpen ? 'open' : 'initial');
  const open = (): void => setStatus('open');
  const close = (): void => setStatus((current) => (current === 'open' ? 'closed' : current));
  useImperativeHandle(ref, () => ({
    present: open,
    expand: open,
    snapToIndex: (index: number) => (index < 0 ? close() : open()),
    dismiss: close,
    forceClose: close,
    close,
  }));
  const reportClosed = useEffectEvent(onClosed);
  useEffect(() => {
    if (status === 'closed') reportClosed();
  }, [status]);
  return { isOpen: status === 'open', close };
}

function BottomSheet(props: BottomSheetProps & { ref?: Ref<object> }): ReactNode {
  const { ref, ...sheetProps } = props;
  const { isOpen, close } = useSheetState(ref, props.index !== -1, () => {
    props.onChange?.(-1, 0, 0);
    props.onClose?.();
  });
  return isOpen && <OpenSheet {...sheetProps} close={close} />;
}

function BottomSheetModal(
  props: BottomSheetModalProps & { ref?: Ref<object>; children: ReactNode },
): ReactNode {
  const { ref, containerComponent: Container = Fragment, ...sheetProps } = props;
  const { isOpen, close } = useSheetState(ref, false, () => {
    props.onChange?.(-1, 0, 0);
    props.onDismiss?.();
  });
  return (
    isOpen && (
      <Portal>
        <Container>
          <OpenSheet {...sheetProps} close={close} />
        </Container>
      </Portal>
    )
  );
}

function BottomSheetBackdrop(
  props: BottomSheetBackdropProps & ViewProps & { pressBehavior?: unknown; onPress?: () => void },
): ReactNode {
  const { pressBehavior = 'close', accessibilityLabel = 'Bottom sheet backdrop', onPress } = props;
  const close = useContext(CloseContext);
  function handlePress(): void {
    if (pressBehavior === 'none') return;
    onPress?.();
    if (pressBehavior === 'close') close();
  }
  return <Pressable role="button" aria-label={accessibilityLabel} onPress={handlePress} />;
}

const libraryMock = jest.requireActual<{ useBottomSheet: () => object }>(
  '@gorhom/bottom-sheet/mock',
);

function useBottomSheet(): object {
  const close = useContext(CloseContext);
  return { ...libraryMock.useBottomSheet(), close, forceClose: close };
}

module.exports = {
  ...libraryMock,
  __esModule: true,
  default: BottomSheet,
  BottomSheetBackdrop,
  BottomSheetFooter: View,
  BottomSheetHandle: View,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetView: View,
  useBottomSheet,
};
