import { View } from 'react-native';

import AppText from './AppText';
import Control from './Control';

/** @param {{label: string, choices: {value: unknown, text: string, label?: string}[], value: unknown, onChange: Function}} props */
export default function Segments({ label, choices, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-field bg-line p-0.5">
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Control
            key={choice.text}
            role="radio"
            label={choice.label ?? choice.text}
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            className={`grow justify-center rounded-[12px] px-1 ${isChosen ? 'bg-teal' : ''}`}
          >
            <AppText variant="chip" tone={isChosen ? 'ink' : 'body'} isCentred>
              {choice.text}
            </AppText>
          </Control>
        );
      })}
    </View>
  );
}
