// One trip, share or alert in the Activity tab.

import type { LucideIcon } from 'lucide-react-native';
import { ListRow } from '../../../components/controls/ListRow';
import { IconCircle } from '../../../components/text/IconCircle';
import type { Tone } from '../../../theme/palette';

interface EventRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function EventRow({ icon, tone, ...rowProps }: EventRowProps) {
  return (
    <ListRow leading={<IconCircle icon={icon} tone={tone} />} {...rowProps} />
  );
}
