import { useAppParts } from '../../hooks/useAppParts';
import { useAttempt } from '../../hooks/useAttempt';
import { useLibrary } from '../../hooks/useLibrary';
import Segments from '../Segments';

/** Segments that show and change one stored setting. */
export default function SettingSegments({ setting, ...props }) {
  const { library } = useAppParts();
  const attempt = useAttempt();
  const value = useLibrary((state) => state.settings[setting]);
  return (
    <Segments
      value={value}
      onChange={(next) => attempt(() => library.changeSettings({ [setting]: next }))}
      {...props}
    />
  );
}
