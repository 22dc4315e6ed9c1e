// A dialog's options as rows, with a mark on the current choice.

import Check from 'lucide-react-native/icons/check';
import type { DialogOption } from '../../stores/feedback';
import { ListRow } from '../controls/ListRow';
import { RowGroup } from '../layout/RowGroup';
import { useIsLargeText } from '../layout/useIsLargeText';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

interface DialogOptionListProps {
  options: DialogOption<unknown>[];
  onSelect: (value: unknown) => void;
}

export function DialogOptionList({ options, onSelect }: DialogOptionListProps) {
  const isLargeText = useIsLargeText();
  return (
    <RowGroup>
      {options.map(({ label, detail, value, isSelected }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={isLargeText ? detail : undefined}
          titleColor={isSelected ? 'accent' : 'text'}
          accessibilityState={{ selected: isSelected }}
          trailing={
            <>
              {detail && !isLargeText ? (
                <AppText variant="detail" color="textSecondary">
                  {detail}
                </AppText>
              ) : null}
              {isSelected && <Icon icon={Check} color="accent" />}
            </>
          }
          onPress={() => onSelect(value)}
        />
      ))}
    </RowGroup>
  );
}
