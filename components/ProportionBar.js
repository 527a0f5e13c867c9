import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/theme';

/** `parts` is a list of `{ weight, color }`. Text beside the bar must give the same facts. */
export function ProportionBar({ parts }) {
  return (
    <View aria-hidden style={styles.bar}>
      {parts
        .filter((part) => part.weight > 0)
        .map((part, index) => (
          <View
            key={index}
            style={[styles.part, { flex: part.weight, backgroundColor: colors[part.color] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2 },
  part: { minWidth: 4, borderRadius: 3 },
});
