import { ScrollView } from 'react-native';

import Card from './Card';
import EmptyNote from './EmptyNote';

/** A note that stands in for a whole screen, with its buttons as children. */
export default function CentredCard({ children, ...note }) {
  return (
    <ScrollView contentContainerClassName="grow justify-center px-5 py-28">
      <Card>
        <EmptyNote {...note} />
        {children}
      </Card>
    </ScrollView>
  );
}
