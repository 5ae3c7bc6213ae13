import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import { Fragment, useRef, type ComponentRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { useFileQuery } from '../../../components/files/useFileQuery';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getRelativePath, getVolumeRoot } from '../../../domain/files/paths';
import { listVolumes, type FileLocation } from '../../../store/fileManager/listings';

export function Breadcrumbs({
  path,
  onOpenLocation,
}: {
  path: string;
  onOpenLocation: (location: FileLocation) => void;
}): ReactElement {
  const t = useTranslator('files');
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const rootPath = getVolumeRoot(path);
  const volume = useFileQuery(listVolumes, undefined).result?.data?.find(candidate => candidate.rootPath === rootPath);
  const rootName = volume?.isPrimary ? t('internalStorage') : (volume?.label ?? t('title'));
  const segments = [rootPath, ...getRelativePath(path).split('/').filter(Boolean)];
  return (
    <View testID="breadcrumbs">
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center pl-1 pr-2"
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        <IconButton
          icon={House}
          color="link"
          size={18}
          label={t('title')}
          onPress={() => onOpenLocation({ type: 'overview' })}
        />
        {segments.map((segment, index) => (
          <Fragment key={index}>
            <Icon icon={ChevronRight} color="muted" size={14} />
            <Pressable
              role="button"
              onPress={() => onOpenLocation({ type: 'directory', path: segments.slice(0, index + 1).join('/') })}
              className="min-h-12 min-w-12 items-center justify-center px-2 active:opacity-60"
            >
              <Text
                variant="footnote"
                weight="medium"
                tone={index === segments.length - 1 ? 'foreground' : 'link'}
                numberOfLines={1}
                className="max-w-40"
              >
                {index === 0 ? rootName : segment}
              </Text>
            </Pressable>
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}
