import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { Icon } from '../../components/Icon';
import { capitalizeText } from '../../domain/text';
import { FigureLayout } from '../components/FigureLayout';
import { Notice } from '../components/states';
import { useRouteOpener, useWidgetConfig } from '../context';
import { Glow } from '../graphics/Glow';
import { Ring } from '../graphics/Ring';
import { useWidgetToday } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

function Countdown(): ReactElement {
  const t = useTranslator('widgets');
  const tCommon = useTranslator('common');
  const { formatDate } = useFormatter();
  const today = useWidgetToday();
  const openSettings = useRouteOpener();
  const { title, date, startDate } = useWidgetConfig('countdown');
  if (!date && title.trim() !== '')
    return <Notice title={title.trim()} actionLabel={t('countdown.chooseDate')} onPress={openSettings} />;

  // Without an event, it counts down to the next New Year's Day.
  const year = new Date(today).getFullYear();
  const target = date ? parseISO(date) : new Date(year + 1, 0);
  const start = date ? parseISO(startDate ?? date) : new Date(year, 0);
  const dayCount = differenceInCalendarDays(target, today);
  const totalDayCount = Math.max(dayCount, differenceInCalendarDays(target, start), 1);
  const reachedText = dayCount === 0 ? capitalizeText(tCommon('today')) : t('countdown.daysAgo', { count: -dayCount });
  return (
    <FigureLayout
      title={title.trim() || (date ? undefined : t('countdown.newYear'))}
      value={dayCount > 0 ? tCommon('days', { count: dayCount }) : reachedText}
      caption={formatDate(target.getTime(), { dateStyle: 'medium' })}
      backdrop={<Glow color="pink" />}
      renderGraphic={size => (
        <Ring size={size} progress={1 - dayCount / totalDayCount} gradient="pink">
          <Icon icon={dayCount > 0 ? Hourglass : PartyPopper} size={size * 0.36} />
        </Ring>
      )}
      onPress={openSettings}
    />
  );
}

export const countdown: WidgetDefinition = { icon: PartyPopper, color: 'pink', Content: Countdown };
