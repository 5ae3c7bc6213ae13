import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import Cake from 'lucide-react-native/icons/cake';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getFactIdentity, type FactContent } from '../domain/memory/facts';
import { isRelationFact } from '../domain/memory/recall';
import { capitalizeText } from '../domain/text';
import { Avatar } from './Avatar';
import { useTranslator } from './hooks/useLocalization';
import { IconBadge } from './Icon';
import { Text } from './Text';
import type { AccentName } from './theme/theme';

const ICON_SIZE = 38;
const DEFAULT_BADGE = { icon: Brain, color: 'pink' } as const;
const BADGES: { identityPattern: RegExp; icon: LucideIcon; color: AccentName }[] = [
  { identityPattern: /\b(?:birthday|anniversary)\b/, icon: Cake, color: 'warning' },
  { identityPattern: /\b(?:password|passcode|code|pin|clave)\b/, icon: KeyRound, color: 'graphite' },
  { identityPattern: /\b(?:address|parking)\b/, icon: MapPin, color: 'teal' },
  { identityPattern: /\bfavorite\b/, icon: Heart, color: 'danger' },
];

export function FactSummary({ fact, maxLineCount }: { fact: FactContent; maxLineCount?: number }): ReactElement {
  const t = useTranslator('memory');
  const { icon, color } = BADGES.find(badge => badge.identityPattern.test(getFactIdentity(fact))) ?? DEFAULT_BADGE;
  return (
    <View className="flex-row items-center gap-3">
      {isRelationFact(fact) ? (
        <Avatar name={fact.value} size={ICON_SIZE} />
      ) : (
        <IconBadge icon={icon} color={color} size={ICON_SIZE} />
      )}
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {capitalizeText(fact.key) || t('statementLabel')}
        </Text>
        <Text weight="semibold" numberOfLines={maxLineCount}>
          {fact.value}
        </Text>
      </View>
    </View>
  );
}
