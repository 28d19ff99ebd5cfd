import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

export interface OverlayLayer {
  content: ReactNode;
  /** False while the layer animates out. */
  isVisible: boolean;
}

/** By id, from the bottom layer to the top one. */
type OverlayStore = StoreApi<Record<string, OverlayLayer>>;

export const OverlayContext = createContext<OverlayStore | null>(null);

/** The `isVisible` of the layer that contains the reader. True outside any layer. */
export const LayerVisibilityContext = createContext(true);

/**
 * Draws sheets and dialogs over its children, and hides all but the top one from VoiceOver.
 * `Modal` would not do: iOS presents one view controller at a time, and a dialog, the deletion
 * prompt and the directory picker each have to appear over a sheet.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [store] = useState<OverlayStore>(() => createStore(() => ({})));
  const layers = Object.entries(useStore(store));
  const topId = layers.filter(([, layer]) => layer.isVisible).at(-1)?.[0];
  return (
    <OverlayContext value={store}>
      {/* Not collapsable: a change of `aria-hidden` would otherwise re-parent every native view. */}
      <View collapsable={false} aria-hidden={topId !== undefined} style={styles.content}>
        {children}
      </View>
      {layers.map(([id, layer]) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={id !== topId}
          style={[StyleSheet.absoluteFill, styles.layer, id !== topId && styles.inactive]}
        >
          <LayerVisibilityContext value={layer.isVisible}>{layer.content}</LayerVisibilityContext>
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
});
