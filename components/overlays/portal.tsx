import { useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

interface Layer {
  children: ReactNode;
  /** On its way out, it no longer covers what is under it. */
  leaving?: boolean;
}

const useLayers = create<ReadonlyMap<string, Layer>>(() => new Map());

/** Shows its children in the host, in the same frame. gluestack's portal is a render late, which drops typed letters. */
export function Portal(layer: Layer) {
  const id = useId();
  useLayoutEffect(() => useLayers.setState((layers) => new Map(layers).set(id, layer), true), [id, layer]);
  useLayoutEffect(
    () => () => useLayers.setState((layers) => new Map([...layers].filter(([other]) => other !== id)), true),
    [id],
  );
  return null;
}

/** A phone's screen reader skips what is covered. A browser's goes by `aria-modal`. */
const coveredIf = (covered: boolean) =>
  ({
    accessibilityElementsHidden: covered,
    importantForAccessibility: covered ? 'no-hide-descendants' : 'auto',
  }) as const;

/** Draws every portal over its own children, the latest on top. */
export function PortalHost({ children }: PropsWithChildren) {
  const layers = [...useLayers()];
  const coveredFrom = (index: number) => coveredIf(layers.slice(index).some(([, { leaving }]) => !leaving));
  return (
    <>
      {/* A phone would flatten this view away while it is uncovered, and so move the whole app at every sheet. */}
      <View collapsable={false} className="flex-1" {...coveredFrom(0)}>
        {children}
      </View>
      {layers.map(([id, layer], index) => (
        <View key={id} collapsable={false} className="absolute inset-0" {...coveredFrom(index + 1)}>
          {layer.children}
        </View>
      ))}
    </>
  );
}
