import AppText from './AppText';
import Control from './Control';
import Glyph from './Glyph';
import GradientFill from './GradientFill';
import Spinner from './Spinner';

const KINDS = {
  main: ['overflow-hidden bg-teal', 'ink'],
  outline: ['border-[1.5px] border-accent', 'accent'],
  danger: ['bg-danger-tint', 'danger'],
  plain: ['', 'body'],
};

export default function PillButton({ kind = 'main', label, icon, isBusy, className = '', ...props }) {
  const [look, tone] = KINDS[kind];
  const padding = kind === 'outline' ? 'py-[13.5px]' : 'py-[15px]';
  return (
    <Control
      label={label}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-full px-5 ${padding} ${look} ${className}`}
      {...props}
    >
      {kind === 'main' && <GradientFill tones={['teal', 'teal-end']} isAcross />}
      {isBusy ? <Spinner tone={tone} /> : icon && <Glyph name={icon} size={20} tone={tone} />}
      <AppText variant="button" tone={tone} isCentred className="shrink">
        {label}
      </AppText>
    </Control>
  );
}
