import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FileIcon } from '../../../components/FileIcon';
import { Text } from '../../../components/Text';

export function DocumentTitle({ name, testID }: { name: string; testID?: string }): ReactElement {
  return (
    <View testID={testID} className="flex-row items-center gap-2.5 pr-1">
      <FileIcon fileName={name} size={28} />
      <Text role="heading" weight="semibold" numberOfLines={2} className="flex-1">
        {name}
      </Text>
    </View>
  );
}
