import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radius } from '../../styles/theme';

function getInitials(name) {
  const initials = name.split(/\s+/).map((word) => [...word][0]);
  return (initials.length > 1 ? initials[0] + initials.at(-1) : initials[0]).toUpperCase();
}

export function Avatar({ name }) {
  return (
    <View aria-hidden style={styles.avatar}>
      {name ? (
        <AppText variant="strong" color="accent" allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon name="person-outline" color="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.highlightBorder,
    backgroundColor: colors.highlight,
  },
});
