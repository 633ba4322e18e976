import { Image, View } from 'react-native';
import { PALETTES } from '../../constants/theme';
import { useWidth } from '../../hooks/useWidth';

const HEIGHT = 250;
const MARK_PADDING = 5;
// In heights of the marked text. Labels stand to the left of their values, and headings above them.
const CONTEXT = { left: 15, right: 3, above: 4, below: 2.5 };

/** The part of the picture that shows the marks with their labels. */
function regionAround(marks, width, height) {
  if (marks.length === 0) return { left: 0, top: 0, right: width, bottom: height };
  const line = Math.min(...marks.map((mark) => mark.height));
  return {
    left: Math.max(0, Math.min(...marks.map(({ x }) => x)) - CONTEXT.left * line),
    top: Math.max(0, Math.min(...marks.map(({ y }) => y)) - CONTEXT.above * line),
    right: Math.min(width, Math.max(...marks.map((mark) => mark.x + mark.width)) + CONTEXT.right * line),
    bottom: Math.min(height, Math.max(...marks.map((mark) => mark.y + mark.height)) + CONTEXT.below * line),
  };
}

/** Where a picture starts so that its region is centered, with no more empty frame than it must leave. */
function offsetOf(middle, size, frame) {
  return size <= frame ? (frame - size) / 2 : Math.min(0, Math.max(frame - size, frame / 2 - middle));
}

/** The photo, turned and enlarged around its `marks`. They, `width` and `height` are in the engine's pixels. */
export default function MarkedPhoto({ photo, quarterTurns, width: readWidth, height: readHeight, marks = [] }) {
  const [frameWidth, onLayout] = useWidth();
  const turned = (sides) => (quarterTurns % 2 ? [...sides].reverse() : sides);
  const [width, height] = readWidth ? [readWidth, readHeight] : turned([photo.width || 1, photo.height || 1]);

  const { left, top, right, bottom } = regionAround(marks, width, height);
  const scale = Math.min(frameWidth / (right - left), HEIGHT / (bottom - top));
  const canvas = {
    width: width * scale,
    height: height * scale,
    left: offsetOf(((left + right) / 2) * scale, width * scale, frameWidth),
    top: offsetOf(((top + bottom) / 2) * scale, height * scale, HEIGHT),
  };
  const [imageWidth, imageHeight] = turned([canvas.width, canvas.height]);
  const outline = (mark) => ({
    left: mark.x * scale - MARK_PADDING,
    top: mark.y * scale - MARK_PADDING / 2,
    width: mark.width * scale + 2 * MARK_PADDING,
    height: mark.height * scale + MARK_PADDING,
    // A dark line in a light one shows on any slicer's theme.
    boxShadow: `0 0 0 2px ${PALETTES.light.marker}`,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={marks.length > 0 ? 'Your photo, with the values that were read marked' : 'Your photo'}
      onLayout={onLayout}
      className="overflow-hidden rounded-lg bg-lens"
      style={{ height: HEIGHT }}
    >
      <View className="absolute items-center justify-center" style={canvas}>
        <Image
          source={{ uri: photo.uri }}
          resizeMode="stretch"
          style={{ width: imageWidth, height: imageHeight, transform: [{ rotate: `${quarterTurns * 90}deg` }] }}
        />
        {marks.map((mark, at) => (
          <View key={at} className="absolute rounded-sm border-2 border-hero" style={outline(mark)} />
        ))}
      </View>
    </View>
  );
}
