import CentredCard from './CentredCard';
import PillButton from './PillButton';
import Screen from './Screen';

/** Takes the place of the whole app when it cannot go on. */
export default function FailureView({ title, detail, onRetry, sheet, children }) {
  return (
    <Screen sheet={sheet}>
      <CentredCard icon="alert" title={title} detail={detail}>
        <PillButton label="Try again" onPress={onRetry} />
        {children}
      </CentredCard>
    </Screen>
  );
}
