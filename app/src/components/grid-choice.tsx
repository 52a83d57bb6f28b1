import {Pressable, View} from 'react-native';
import {AppText} from './app-text';

interface Props {
  text: string;
  /** For screen readers, where the text alone says too little. */
  label?: string;
  selected: boolean;
  onPress: () => void;
  /** The cell's width. */
  className: string;
}

export function GridChoice({text, label, selected, onPress, className}: Props) {
  return (
    <Pressable
      role="radio"
      aria-label={label ?? text}
      aria-checked={selected}
      onPress={onPress}
      className={`p-[3px] active:opacity-70 ${className}`}>
      <View
        className={`min-h-11 items-center justify-center rounded-card border ${selected ? 'border-accent bg-accent' : 'border-rule bg-raised'}`}>
        <AppText
          variant="strong"
          tone={selected ? 'white' : 'ink'}
          maxFontSizeMultiplier={1.5}>
          {text}
        </AppText>
      </View>
    </Pressable>
  );
}
