import { TYPE } from '../constants/theme';
import { useCardWidth } from '../hooks/useCardWidth';
import Text from './Text';

const [LARGEST] = TYPE.giant;
const CHARACTER_WIDTH = 0.62;

export const widthAtLargest = (text) => text.length * CHARACTER_WIDTH * LARGEST;

/** A screen's answer, as large as one line allows. It is large enough already for larger-text settings. */
export default function BigFigure({ tone, children }) {
  const room = useCardWidth();
  const fontSize = Math.min(LARGEST, Math.floor(room / (children.length * CHARACTER_WIDTH)));
  return (
    <Text
      weight="bold"
      tone={tone}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.2, letterSpacing: -0.5 }}
    >
      {children}
    </Text>
  );
}
