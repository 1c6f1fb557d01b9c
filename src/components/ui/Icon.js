import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from './theme';

/** A decorative Ionicon. `color` is the name of a theme color. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
