import Bell from 'lucide-react-native/icons/bell';
import Footprints from 'lucide-react-native/icons/footprints';
import Mic from 'lucide-react-native/icons/mic';
import Users from 'lucide-react-native/icons/users';

export const OPTIONAL_PERMISSIONS = [
  { permission: 'microphone', icon: Mic, color: 'primary' },
  { permission: 'contacts', icon: Users, color: 'violet' },
  { permission: 'notifications', icon: Bell, color: 'warning' },
  { permission: 'activityRecognition', icon: Footprints, color: 'success' },
] as const;

export type OptionalPermission = (typeof OPTIONAL_PERMISSIONS)[number];
