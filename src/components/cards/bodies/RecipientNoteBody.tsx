import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RecipientNoteProps } from '../../../domain/messaging/cards';
import { Text } from '../../Text';

export function RecipientNoteBody({ note, quote }: RecipientNoteProps): ReactElement {
  return (
    <>
      {note !== undefined && <Text>{note}</Text>}
      {quote !== undefined && (
        <View className="border-l-2 border-link pl-2.5">
          <Text variant="footnote" tone="muted" numberOfLines={2}>
            {quote}
          </Text>
        </View>
      )}
    </>
  );
}
