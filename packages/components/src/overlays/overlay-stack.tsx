import { createContext, type ReactNode, useContext, useEffect, useMemo } from "react";
import { Keyboard, StyleSheet, View, type ViewProps } from "react-native";
import { create } from "zustand";
import { MOTION_MS } from "../theme/metrics.ts";

type Layer = { key: number; content: ReactNode; leaving: boolean; dismiss: () => void };

const useLayers = create<{ layers: Layer[] }>(() => ({ layers: [] }));

function changeLayers(change: (layers: Layer[]) => Layer[]): void {
  useLayers.setState(({ layers }) => ({ layers: change(layers) }));
}

let nextKey = 0;

/**
 * Shows a sheet or a dialog above everything, and resolves when it is dismissed.
 * Its props stay as they were given, so it reads what may change through its own hooks.
 */
export function present(content: ReactNode): Promise<void> {
  const key = nextKey++;
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function dismiss(): void {
      Keyboard.dismiss();
      changeLayers((layers) =>
        layers.map((layer) => (layer.key === key ? { ...layer, leaving: true } : layer)),
      );
      setTimeout(
        () => changeLayers((layers) => layers.filter((layer) => layer.key !== key)),
        MOTION_MS.sheet,
      );
      resolve();
    }
    changeLayers((layers) => [...layers, { key, content, leaving: false, dismiss }]);
  });
}

type Overlay = Pick<Layer, "leaving" | "dismiss"> & { onTop: boolean };

const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
  const overlay = useContext(OverlayContext);
  if (!overlay) throw new Error("Sheets and dialogs are shown with present().");
  return overlay;
}

/** For a sheet that is done once something is picked in it. */
export function usePickAndDismiss<Value>(onPick: (value: Value) => void): (value: Value) => void {
  const { dismiss } = useOverlay();
  return (value) => {
    onPick(value);
    dismiss();
  };
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { layers } = useLayers();
  const top = layers.findLast((layer) => !layer.leaving);
  useEffect(() => () => changeLayers(() => []), []);
  return (
    <>
      <View style={{ flex: 1 }} {...outOfReach(top !== undefined)}>
        {children}
      </View>
      {layers.map((layer) => (
        <OverlayLayer key={layer.key} layer={layer} onTop={layer === top} />
      ))}
    </>
  );
}

function OverlayLayer({ layer, onTop }: { layer: Layer; onTop: boolean }): ReactNode {
  const { content, leaving, dismiss } = layer;
  const overlay = useMemo(() => ({ leaving, dismiss, onTop }), [leaving, dismiss, onTop]);
  return (
    <View
      style={[StyleSheet.absoluteFill, { pointerEvents: leaving ? "none" : "auto" }]}
      {...outOfReach(!onTop)}
    >
      <OverlayContext value={overlay}>{content}</OverlayContext>
    </View>
  );
}

/** Keeps screen readers, and a browser's Tab key, away from what is covered. */
export function outOfReach(covered: boolean): ViewProps & { inert: boolean } {
  return { "aria-hidden": covered, inert: covered, collapsable: false };
}
