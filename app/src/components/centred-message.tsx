import {View} from 'react-native';
import {AppText} from './app-text';

/** A centred title and message, as under the icon of a dialog, an empty state or a hero card. */
export function CentredMessage({
  title,
  message,
}: {
  title?: string;
  message: string;
}) {
  return (
    <View aria-live="polite" className="w-full gap-1.5">
      {!!title && (
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          className="text-center">
          {title}
        </AppText>
      )}
      <AppText tone="muted" className="px-1 text-center">
        {message}
      </AppText>
    </View>
  );
}
