import Control from './Control';
import Glyph from './Glyph';
import Spinner from './Spinner';

/** A round icon button. A floating one stands on a map or a colour rather than on a card. */
export default function DiscButton({ icon, isFloating, isBusy, ...props }) {
  const ground = isFloating ? 'border border-hairline bg-card shadow-soft' : 'bg-tint';
  return (
    <Control aria-busy={isBusy} className={`size-11 items-center justify-center rounded-full ${ground}`} {...props}>
      {isBusy ? <Spinner /> : <Glyph name={icon} />}
    </Control>
  );
}
