import Icon from './Icon';
import Spinner from './Spinner';
import Tap from './Tap';
import Text from './Text';

const VARIANTS = {
  solid: { box: 'bg-brand px-4 min-h-[52px]', tone: 'onBrand', size: 'md' },
  tinted: { box: 'bg-brandTint px-4 min-h-[52px]', tone: 'brand', size: 'md' },
  danger: { box: 'bg-lossTint px-4 min-h-[52px]', tone: 'loss', size: 'md' },
  small: { box: 'bg-brandTint px-3 min-h-11', tone: 'brand', size: 'sm' },
  text: { box: 'min-h-11 min-w-11', tone: 'brand', size: 'sm' },
};

/** `about` tells buttons with one title apart, for those who cannot see where each stands. */
export default function Button({ title, about, icon, variant = 'solid', busy = false, className = '', ...props }) {
  const { box, tone, size } = VARIANTS[variant];
  return (
    <Tap
      label={[title, about]}
      disabled={busy}
      aria-busy={busy}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-md py-2 ${box} ${className}`}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={size === 'md' ? 20 : 16} />}
      <Text size={size} weight="semibold" tone={tone} className="shrink text-center">
        {title}
      </Text>
    </Tap>
  );
}
