import { Text } from 'react-native';

const VARIANTS = {
  display: ['font-heavy text-[28px] leading-[34px] tracking-[-0.6px]', 'strong'],
  title: ['font-heavy text-[24px] leading-[30px] tracking-[-0.5px]', 'strong'],
  card: ['font-heavy text-[20px] leading-[26px] tracking-[-0.3px]', 'strong'],
  button: ['font-heavy text-[16px] leading-[22px]', 'strong'],
  row: ['font-row text-[16px] leading-[22px]', 'strong'],
  chip: ['font-row text-[14px] leading-[20px]', 'strong'],
  body: ['font-regular text-[15px] leading-[22px]', 'body'],
  meta: ['font-meta text-[13px] leading-[18px]', 'muted'],
  label: ['font-heavy text-[13px] leading-[18px] tracking-[1.2px] uppercase', 'accent'],
};

const TONES = {
  strong: 'text-strong',
  body: 'text-body',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  ink: 'text-ink',
  card: 'text-card',
};

// Titles are large already: scaled fully, one word would not fit across a small phone.
const SCALE_LIMITS = { display: 1.3, title: 1.3, card: 1.5 };

/** All of the app's text. A name in Arabic keeps its direction, but lines up with the rest of its row. */
export default function AppText({ variant = 'body', tone, isCentred, className = '', ...props }) {
  const [type, usualTone] = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={SCALE_LIMITS[variant] ?? 2}
      className={`${type} ${TONES[tone ?? usualTone]} ${isCentred ? 'text-center' : 'text-left'} ${className}`}
      {...props}
    />
  );
}
