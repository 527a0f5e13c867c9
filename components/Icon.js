import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../styles/theme';

/** A decorative Ionicon. `color` is a key of `colors`. */
export function Icon({ name, size = 20, color = 'text', style }) {
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
