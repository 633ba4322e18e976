import { Text as PlainText } from 'react-native';
import { TEXT_TONES } from '../constants/tones';

const SIZES = { xs: 'text-xs', sm: 'text-sm', md: 'text-md', lg: 'text-lg', xl: 'text-xl', xxl: 'text-xxl' };
const WEIGHTS = { regular: 'font-regular', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };
const TABULAR = { fontVariant: ['tabular-nums'] };

/** `heading` is its level. `figure` lines digits up in columns. */
export default function Text({
  size = 'sm',
  weight = 'regular',
  tone = 'ink',
  heading,
  figure,
  className = '',
  style,
  ...props
}) {
  return (
    <PlainText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      className={`min-w-0 ${SIZES[size]} ${WEIGHTS[weight]} ${TEXT_TONES[tone]} ${className}`}
      style={figure ? { ...TABULAR, ...style } : style}
      {...props}
    />
  );
}
