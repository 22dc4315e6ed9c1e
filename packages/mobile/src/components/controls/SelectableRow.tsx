// A row with a check mark, for choosing one or several items.

import Circle from 'lucide-react-native/icons/circle';
import Check from 'lucide-react-native/icons/check';
import { Icon } from '../text/Icon';
import { IconCircle } from '../text/IconCircle';
import { ListRow, type ListRowProps } from './ListRow';

interface SelectableRowProps extends Omit<ListRowProps, 'trailing'> {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableRow({ isSelected, ...rowProps }: SelectableRowProps) {
  const mark = isSelected ? (
    <IconCircle icon={Check} size={24} isSolid />
  ) : (
    <Icon
      icon={Circle}
      size={24}
      color="textSecondary"
      maxFontSizeMultiplier={1}
    />
  );
  return <ListRow {...rowProps} aria-checked={isSelected} trailing={mark} />;
}
