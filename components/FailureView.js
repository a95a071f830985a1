import { ScrollView } from 'react-native';

import Card from './Card';
import EmptyNote from './EmptyNote';
import PillButton from './PillButton';
import Screen from './Screen';

/** Takes the place of the whole app when it cannot go on. */
export default function FailureView({ title, detail, onRetry, sheet, children }) {
  return (
    <Screen sheet={sheet}>
      <ScrollView contentContainerClassName="grow justify-center px-5 py-16">
        <Card>
          <EmptyNote icon="alert" title={title} detail={detail} />
          <PillButton label="Try again" onPress={onRetry} />
          {children}
        </Card>
      </ScrollView>
    </Screen>
  );
}
