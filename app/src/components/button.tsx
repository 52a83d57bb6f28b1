import {ActivityIndicator, Pressable} from 'react-native';
import {usePalette} from '../context/palette.context';
import {AppText, type Tone} from './app-text';
import {Icon, type IconName} from './icon';

const VARIANTS = {
  fill: {box: 'bg-accent', tone: 'white'},
  danger: {box: 'bg-alarm', tone: 'white'},
  outline: {box: 'border border-outline bg-card', tone: 'link'},
  quiet: {box: '', tone: 'link'},
  quietDanger: {box: '', tone: 'danger'},
} as const;

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** 44 high instead of 56, for use inside a card or a notice. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'fill',
  small,
  busy,
  disabled,
  className = '',
}: Props) {
  const palette = usePalette();
  const {box, tone} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-card px-3 py-1 active:opacity-70 ${small ? 'min-h-11' : 'min-h-14'} ${disabled ? 'opacity-50' : ''} ${box} ${className}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={small ? 18 : 22} />
      )}
      <AppText
        variant={small ? 'action' : 'strong'}
        tone={tone}
        className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

interface IconButtonProps extends Pick<
  Props,
  'label' | 'onPress' | 'disabled' | 'className'
> {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone = 'link',
  disabled,
  className = '',
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${disabled ? 'opacity-30' : ''} ${className}`}>
      <Icon name={icon} tone={tone} size={22} />
    </Pressable>
  );
}
