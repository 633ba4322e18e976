import Icon from './Icon';
import Tap from './Tap';

export default function IconButton({ icon, tone = 'ink', size = 24, children, ...props }) {
  return (
    <Tap className="h-12 w-12 items-center justify-center rounded-full" {...props}>
      <Icon name={icon} tone={tone} size={size} />
      {children}
    </Tap>
  );
}
