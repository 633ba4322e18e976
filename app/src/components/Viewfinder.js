import { View } from 'react-native';

const CORNERS = [
  'left-0 top-0 rounded-tl-md border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-md border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-md border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-md border-b-[3px] border-r-[3px]',
];

/** The corners of a camera's target, drawn on its parent. */
export default function Viewfinder() {
  return CORNERS.map((corner) => <View key={corner} className={`absolute h-8 w-8 border-marker ${corner}`} />);
}
