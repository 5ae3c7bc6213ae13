import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Beaker from 'lucide-react-native/icons/beaker';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Plug from 'lucide-react-native/icons/plug';
import Ruler from 'lucide-react-native/icons/ruler';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../../components/Chip';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { UNIT_CATEGORIES, type UnitCategoryId } from '../../../domain/units/definitions';
import { converterCategorySelected, selectConverterCategoryId } from '../../../store/converter/slice';

const ICONS: Record<UnitCategoryId | 'currency', LucideIcon> = {
  currency: Coins,
  length: Ruler,
  mass: Weight,
  temperature: Thermometer,
  volume: Beaker,
  cooking: CookingPot,
  area: LandPlot,
  speed: Gauge,
  time: Clock,
  data: HardDrive,
  energy: Zap,
  power: Plug,
  pressure: Wind,
  fuelEconomy: Fuel,
  angle: TriangleRight,
  frequency: AudioWaveform,
};
const CATEGORY_IDS = ['currency', ...UNIT_CATEGORIES.map(({ id }) => id)] as const;
/** Leaves the chip before the selected one in view. */
const SCROLL_MARGIN = 132;

export function CategoryBar(): ReactElement {
  const t = useTranslator('converter');
  const tUnits = useTranslator('units');
  const dispatch = useDispatch();
  const selectedId = useSelector(selectConverterCategoryId);
  const scrollView = useRef<ScrollView>(null);
  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-2"
      >
        {CATEGORY_IDS.map(id => (
          <View
            key={id}
            onLayout={({ nativeEvent }) => {
              if (id === selectedId)
                scrollView.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN), animated: false });
            }}
          >
            <Chip
              label={id === 'currency' ? t('currencyCategory') : tUnits(`category.${id}`)}
              icon={ICONS[id]}
              isSelected={id === selectedId}
              onPress={() => dispatch(converterCategorySelected(id))}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
