import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAssistantEntry } from '../../components/hooks/useAssistantEntry';
import { useTranslator } from '../../components/hooks/useLocalization';
import { Icon } from '../../components/Icon';
import { drawerSearchRequested } from '../../store/drawer/actions';
import { PressArea, RoundButton } from '../components/frame';
import { WidgetText } from '../components/WidgetText';
import { useWidget } from '../context';
import type { WidgetDefinition } from '../types';

const MAX_BAR_HEIGHT = 58;
const BUTTON_SIZE = 42;

function SearchBar(): ReactElement {
  const t = useTranslator('widgets');
  const dispatch = useDispatch();
  const { openChat, openVoice } = useAssistantEntry();
  const { width, height } = useWidget().cardSize;
  const isWide = width >= 300;
  return (
    <View className="flex-1 justify-center">
      <View
        className="flex-row items-center gap-1.5 rounded-full border border-separator bg-card pr-2"
        style={{ height: Math.min(height, MAX_BAR_HEIGHT) }}
      >
        <PressArea
          onPress={() => dispatch(drawerSearchRequested())}
          className="flex-1 flex-row items-center gap-2.5 self-stretch pl-4"
        >
          <Icon icon={Search} color="muted" size={20} />
          <WidgetText size={15} tone="muted" className="flex-1">
            {t(isWide ? 'searchBar.longHint' : 'searchBar.hint')}
          </WidgetText>
        </PressArea>
        {isWide && <RoundButton icon={Keyboard} label={t('searchBar.type')} size={BUTTON_SIZE} onPress={openChat} />}
        <RoundButton icon={Mic} label={t('searchBar.speak')} color="primary" size={BUTTON_SIZE} onPress={openVoice} />
      </View>
    </View>
  );
}

export const searchBar: WidgetDefinition = { icon: Search, color: 'primary', Content: SearchBar };
