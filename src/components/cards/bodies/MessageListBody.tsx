import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MessageListProps } from '../../../domain/messaging/cards';
import { Avatar } from '../../Avatar';
import { Text } from '../../Text';
import { SourceHeader } from './SourceHeader';

export function MessageListBody({ groups }: MessageListProps): ReactElement {
  return (
    <View role="list" className="gap-2">
      {groups.map(({ name, caption, texts }, groupIndex) => (
        <View key={groupIndex} role="listitem" className="gap-1.5 rounded-xl bg-background p-3">
          <SourceHeader icon={<Avatar name={name} size={34} />} title={name} caption={caption} />
          {texts.map((text, index) => (
            <Text key={index} selectable>
              {text}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
