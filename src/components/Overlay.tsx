// Draws a part of a screen over the whole of it. Sheets use this in place of a native modal, which
// would cover toasts and, on iOS, block a picker or a second sheet while it closes.
import {
  createContext,
  Fragment,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useProvided } from '../hooks/useProvided';

type Layers = Record<string, ReactNode>;

interface Props {
  children: ReactNode;
}

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

/** The navigator puts one around every route. */
export function OverlayHost({ children }: Props): ReactElement {
  const [layers, setLayers] = useState<Layers>({});
  const shown = Object.entries(layers);
  return (
    <SetLayersContext value={setLayers}>
      <View aria-hidden={shown.length > 0} collapsable={false} style={styles.page}>
        {children}
      </View>
      {shown.map(([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
    </SetLayersContext>
  );
}

export function Overlay({ children }: Props): null {
  const id = useId();
  const setLayers = useProvided(SetLayersContext, 'OverlayHost');
  useLayoutEffect(() => {
    setLayers((layers) => ({ ...layers, [id]: children }));
  }, [children, id, setLayers]);
  useLayoutEffect(() => {
    return () => setLayers(({ [id]: removed, ...others }) => others);
  }, [id, setLayers]);
  return null;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
