// Opens and closes the list of a route's steps.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { ListRow } from '../../../components/controls/ListRow';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { formatCount } from '../../../domain/formatting';

interface DirectionsRowProps {
  stepCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function DirectionsRow({
  stepCount,
  isExpanded,
  onPress,
}: DirectionsRowProps) {
  return (
    <ListRow
      title="Directions"
      aria-expanded={isExpanded}
      trailing={
        <Row gap="xs">
          <AppText
            variant="detail"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
          >
            {formatCount(stepCount, 'step')}
          </AppText>
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            size={18}
            color="textSecondary"
          />
        </Row>
      }
      onPress={onPress}
    />
  );
}
