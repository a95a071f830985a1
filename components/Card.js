import { View } from 'react-native';

import AppText from './AppText';
import Control from './Control';

const SURFACE = 'gap-3 rounded-card border border-hairline bg-card p-4 shadow-soft';

/** An opaque rounded surface, with an optional capital heading. With `onPress` it is a button, spoken as its `label` or its text. */
export default function Card({ heading, className = '', children, ...props }) {
  const Surface = props.onPress ? Control : View;
  return (
    <Surface className={`${SURFACE} ${className}`} {...props}>
      {heading && (
        <AppText variant="label" role={props.onPress ? undefined : 'heading'}>
          {heading}
        </AppText>
      )}
      {children}
    </Surface>
  );
}
