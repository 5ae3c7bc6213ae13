import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Coins from 'lucide-react-native/icons/coins';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../components/hooks/useLocalization';
import { IconBadge } from '../../components/Icon';
import { ListRow, ListSection } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

const SECTIONS = [
  {
    name: 'local',
    color: 'teal',
    topics: [
      ['voice', Mic],
      ['commands', Zap],
      ['personalData', Users],
      ['tools', NotebookPen],
    ],
  },
  {
    name: 'remote',
    color: 'primary',
    topics: [
      ['questions', Sparkles],
      ['summaries', FileText],
      ['reports', Flag],
      ['rates', Coins],
      ['account', UserRound],
      ['backup', CloudUpload],
    ],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const t = useTranslator('settings');
  return (
    <Screen isScrollable title={t('privacy.title')}>
      <View className="items-center gap-2 px-4 py-3">
        <IconBadge icon={ShieldCheck} color="teal" size={56} />
        <Text variant="headline" className="pt-1 text-center">
          {t('privacy.headline')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('privacy.introduction')}
        </Text>
      </View>
      {SECTIONS.map(({ name, color, topics }) => (
        <ListSection key={name} title={t(`privacy.${name}`)}>
          {topics.map(([topic, icon]) => (
            <ListRow
              key={topic}
              title={t(`privacy.topic.${topic}`)}
              subtitle={t(`privacy.explanation.${topic}`)}
              icon={icon}
              iconColor={color}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}
