import { View } from 'react-native';

/** Things side by side that move to the next line when they do not fit. */
export default function Wrap({ tight, className = '', ...props }) {
  return (
    <View
      className={`max-w-full flex-row flex-wrap items-center ${tight ? 'gap-x-1.5 gap-y-1' : 'gap-2'} ${className}`}
      {...props}
    />
  );
}
