import AppText from '../AppText';
import Control from '../Control';
import Glyph from '../Glyph';

export default function SwipeAction({ isDanger, icon, label, onPress }) {
  const tone = isDanger ? 'card' : 'ink';
  return (
    <Control
      label={label}
      onPress={onPress}
      className={`flex-1 items-center justify-center rounded-card ${isDanger ? 'bg-danger' : 'bg-teal'}`}
    >
      <Glyph name={icon} size={20} tone={tone} />
      <AppText variant="meta" tone={tone} isCentred numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Control>
  );
}
