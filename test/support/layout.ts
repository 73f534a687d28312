import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

type Edge = 'Top' | 'Bottom' | 'Left' | 'Right';

/** The margins and paddings that the ancestors of `element` set for one edge. Jest has no layout. */
export function sumEdgeSpacing({ parent }: ReactTestInstance, edge: Edge): number {
  if (!parent) {
    return 0;
  }
  const style = typeof parent.type === 'string' ? StyleSheet.flatten(parent.props.style) : null;
  const spacing = (style?.[`margin${edge}`] ?? 0) + (style?.[`padding${edge}`] ?? 0);
  return spacing + sumEdgeSpacing(parent, edge);
}
