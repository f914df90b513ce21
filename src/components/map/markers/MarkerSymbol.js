import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKER_KINDS } from './markerKinds';

/** What both maps draw for a marker. */
function MarkerSymbol({ kind, ...symbolProps }) {
  const { SymbolComponent, width, height } = MARKER_KINDS[kind];

  return (
    <View testID={`${kind}-marker`} collapsable={false} style={[styles.box, { width, height }]}>
      <SymbolComponent {...symbolProps} />
    </View>
  );
}

export default memo(MarkerSymbol);

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
