import Ionicons from '@expo/vector-icons/Ionicons';

import { palette } from '../constants/theme';

/** A decorative Ionicon. The control around it carries the accessible name. */
export default function AppIcon({ name, size = 20, color = palette.secondary, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
