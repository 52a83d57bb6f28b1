import {withoutSeparators} from '@tsumoreshi/core/text';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Icon} from '../../../components/icon';
import {SHADOWS} from '../../../utils/palette';

/** Shows the number in fours, so that it can be checked against the card without rewriting what is being typed. */
export function CardFace({
  programme,
  typed,
}: {
  programme: string;
  typed: string;
}) {
  const digits = withoutSeparators(typed)
    .replace(/\D/g, '')
    .slice(0, 16)
    .padEnd(16, '•');
  return (
    <View
      aria-hidden
      style={SHADOWS.floating}
      className="min-h-36 w-full max-w-72 justify-between self-center overflow-hidden rounded-hero bg-accent p-5">
      <View className="absolute -right-10 -top-16 h-40 w-40 rounded-full bg-black/10" />
      <View className="absolute -bottom-24 -left-8 h-40 w-40 rounded-full bg-black/10" />
      <View className="flex-row items-center gap-2">
        <Icon name="ribbon" tone="white" size={24} />
        <AppText variant="strong" tone="white" className="flex-1">
          {programme}
        </AppText>
      </View>
      <View className="flex-row justify-between">
        {[0, 4, 8, 12].map(at => (
          <AppText
            key={at}
            variant="title"
            tone="white"
            allowFontScaling={false}>
            {digits.slice(at, at + 4)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
