import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from './Theme';

/** Always decoration: the words beside it carry the meaning. */
export default function Icon({ name, size = 20, tone = 'ink' }) {
  return <Ionicons name={name} size={size} color={useTheme().colors[tone]} aria-hidden />;
}
