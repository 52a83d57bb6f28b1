import {useWindowDimensions, View} from 'react-native';
import {AppText, type Tone} from './app-text';
import {Card} from './card';

interface Props {
  figures: readonly {label: string; value: string; tone?: Tone}[];
  testID?: string;
}

// What a small phone's width holds: three figures such as -¥999,999.
const CHARACTERS_ABREAST = 30;

/** A low card of figures above a list. They stand abreast, or in rows when they are too long for that. */
export function FigureStrip({figures, testID}: Props) {
  const {fontScale} = useWindowDimensions();
  const abreast = figures.every(
    ({value}) =>
      value.length * figures.length * fontScale <= CHARACTERS_ABREAST,
  );
  const cell = abreast
    ? 'flex-1 items-center'
    : 'flex-row flex-wrap items-center justify-between py-1.5';
  const rule = abreast ? 'border-l' : 'border-t';
  return (
    <Card testID={testID} className={abreast ? 'flex-row py-2.5' : 'px-3 py-1'}>
      {figures.map(({label, value, tone}, at) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          className={`border-rule ${cell} ${at > 0 ? rule : ''}`}>
          <AppText variant="label" tone="muted">
            {label}
          </AppText>
          <AppText variant="strong" tone={tone}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
