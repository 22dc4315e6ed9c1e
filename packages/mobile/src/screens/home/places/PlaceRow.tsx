// A place in a list of search results, recent places or amenities.

import type { LucideIcon } from 'lucide-react-native';
import {
  ListRow,
  type ListRowProps,
} from '../../../components/controls/ListRow';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { IconCircle } from '../../../components/text/IconCircle';
import type { Tone } from '../../../theme/palette';

interface PlaceRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  icon?: LucideIcon;
  name: string;
  detail?: string | null;
  tone?: Tone;
}

export function PlaceRow({
  icon,
  name,
  detail,
  tone,
  trailing = null,
  onPress,
}: PlaceRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      isFlush
      title={name}
      subtitle={detail ?? undefined}
      leading={icon && <IconCircle icon={icon} tone={tone} />}
      trailing={isLargeText ? null : trailing}
      onPress={onPress}
    >
      {isLargeText && trailing}
    </ListRow>
  );
}
