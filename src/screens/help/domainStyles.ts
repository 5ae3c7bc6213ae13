import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Brain from 'lucide-react-native/icons/brain';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Dices from 'lucide-react-native/icons/dices';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Footprints from 'lucide-react-native/icons/footprints';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { DomainName } from '../../commands/registry';
import type { AccentName } from '../../components/theme/theme';

/** Weather requests are recognized only to say that there is no forecast, so they are not advertised. */
export type HelpDomainName = Exclude<DomainName, 'weather'>;

/** In display order. */
export const DOMAIN_STYLES: Record<HelpDomainName, { icon: LucideIcon; color: AccentName }> = {
  math: { icon: Calculator, color: 'warning' },
  open: { icon: FolderOpen, color: 'primary' },
  timers: { icon: Timer, color: 'warning' },
  alarms: { icon: AlarmClock, color: 'violet' },
  reminders: { icon: Bell, color: 'danger' },
  contacts: { icon: Phone, color: 'success' },
  messages: { icon: MessageCircle, color: 'success' },
  calendar: { icon: Calendar, color: 'danger' },
  lists: { icon: ListChecks, color: 'success' },
  notes: { icon: NotebookPen, color: 'gold' },
  memory: { icon: Brain, color: 'pink' },
  units: { icon: Ruler, color: 'violet' },
  currency: { icon: Coins, color: 'teal' },
  clock: { icon: Clock, color: 'primary' },
  device: { icon: Volume2, color: 'pink' },
  documents: { icon: FileText, color: 'primary' },
  screen: { icon: Smartphone, color: 'teal' },
  steps: { icon: Footprints, color: 'success' },
  random: { icon: Dices, color: 'violet' },
  settings: { icon: Settings, color: 'graphite' },
  dialog: { icon: MessagesSquare, color: 'graphite' },
};
