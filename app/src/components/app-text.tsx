import {Platform, Text, type TextProps} from 'react-native';
import {useLanguage} from '../context/language.context';
import {joinPhrases} from '../utils/join-phrases';

const VARIANTS = {
  hero: 'font-heavy text-[36px] leading-[46px]',
  figure: 'font-heavy text-[22px] leading-[30px]',
  title: 'font-heavy text-[20px] leading-[28px]',
  heading: 'font-heavy text-[17px] leading-[24px]',
  strong: 'font-heavy text-[15px] leading-[22px]',
  row: 'font-sans text-[15px] leading-[22px]',
  body: 'font-sans text-[14px] leading-[22px]',
  action: 'font-heavy text-[13px] leading-[19px]',
  note: 'font-sans text-[12px] leading-[18px]',
  tag: 'font-heavy text-[11px] leading-[16px]',
  label: 'font-heavy text-[11px] uppercase leading-[16px] tracking-[0.8px]',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  white: 'text-white',
};

export type Tone = keyof typeof TONES;

/** Past this, amounts and labels no longer fit a phone's width. */
export const LARGEST_TEXT_SCALE = 2;

type Props = TextProps & {variant?: keyof typeof VARIANTS; tone?: Tone};

/** iOS and Android wrap Japanese after any letter. A screen reader still gets the plain text. */
const wrappedByPhrase = ({children, 'aria-label': label}: TextProps) =>
  Platform.OS !== 'web' &&
  typeof children === 'string' && {
    children: joinPhrases(children),
    'aria-label': label ?? children,
  };

export function AppText({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...text
}: Props) {
  const language = useLanguage();
  return (
    <Text
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...text}
      {...(language === 'ja' && wrappedByPhrase(text))}
    />
  );
}
