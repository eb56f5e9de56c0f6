import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope, type ColorScheme } from '@/theme';

interface OverlayProps {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  scheme?: ColorScheme;
  children: ReactNode;
}

/** By overlay id, from bottom to top. */
type Layers = Record<string, OverlayProps>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

/**
 * A transparent full-screen layer, shown while mounted. Nested overlays share one Modal: when two
 * nested Modals unmount together, iOS can leave the outer one presented, which blocks all touches.
 */
export function Overlay(props: OverlayProps): ReactElement {
  const isNested = useContext(SetLayersContext) !== null;
  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return isNested ? <NestedOverlay {...props} /> : <ModalOverlay {...props} />;
}

function NestedOverlay(props: OverlayProps): null {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  useLayoutEffect(
    () => setLayers?.((layers) => ({ ...layers, [id]: props })),
    [setLayers, id, props],
  );
  useLayoutEffect(
    () => () => setLayers?.(({ [id]: _removedLayer, ...otherLayers }) => otherLayers),
    [setLayers, id],
  );
  return null;
}

/** Has no native transition, because iOS refuses to present a modal while another animates out. */
function ModalOverlay(props: OverlayProps): ReactElement {
  const [nestedLayers, setNestedLayers] = useState<Layers>({});
  const topLayer = Object.values(nestedLayers).at(-1) ?? props;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => topLayer.onClose()}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SetLayersContext value={setNestedLayers}>
          {Object.entries({ base: props, ...nestedLayers }).map(([id, layer]) => (
            <View
              key={id}
              // A flattened view has no native counterpart to receive the escape gesture.
              collapsable={false}
              onAccessibilityEscape={() => layer.onClose()}
              // Events bubble out of a Modal, to the FormScrollView of the screen behind it.
              onFocus={(event) => event.stopPropagation()}
              aria-hidden={layer !== topLayer}
              className="absolute inset-0"
            >
              <ThemeScope scheme={layer.scheme ?? props.scheme}>{layer.children}</ThemeScope>
            </View>
          ))}
        </SetLayersContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
