import {Pressable, View} from 'react-native';
import {AppText} from './app-text';
import {Button, IconButton} from './button';
import {Icon} from './icon';
import type {Action} from './status';

type Step = Action & {disabled: boolean};

interface Props {
  title: string;
  range: string;
  /** What a press on the title does. */
  jump?: Action;
  /** The way back to the present, while another span is on show. */
  present?: Action;
  earlier: Step;
  later: Step;
}

/** Names the period or year on show, with arrows to its neighbours. */
export function SpanStepper({
  title,
  range,
  jump,
  present,
  earlier,
  later,
}: Props) {
  const name = (
    <>
      <View className="flex-row items-center gap-1">
        <AppText
          variant="title"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          className="shrink">
          {title}
        </AppText>
        {jump && <Icon name="caret-down" size={14} />}
      </View>
      <AppText variant="note" tone="muted" maxFontSizeMultiplier={1.3}>
        {range}
      </AppText>
    </>
  );

  return (
    <View className="-mr-2 flex-row items-center">
      {jump ? (
        <Pressable
          role="button"
          aria-label={`${title}, ${range}. ${jump.label}`}
          onPress={jump.onPress}
          className="min-h-11 flex-1 active:opacity-60">
          {name}
        </Pressable>
      ) : (
        <View className="flex-1">{name}</View>
      )}
      {present && <Button small variant="quiet" {...present} />}
      <IconButton icon="chevron-back" {...earlier} />
      <IconButton icon="chevron-forward" {...later} />
    </View>
  );
}
