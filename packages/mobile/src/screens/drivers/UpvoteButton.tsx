// A driver's upvote count, which adds or removes the user's own upvote.

import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { usePalette } from '../../context/PaletteContext';
import { formatCount } from '../../domain/formatting';
import { useUser } from '../../hooks/useSession';
import type { Driver } from '../../services/api/drivers';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { toneColors } from '../../theme/palette';
import { useUpvote } from './useUpvote';

export function UpvoteButton({ driver }: { driver: Driver }) {
  const palette = usePalette();
  const isOwnProfile = useUser().id === driver.userId;
  const { isUpvoted, upvoteCount, toggleUpvote } = useUpvote(driver);
  const { foreground, background } =
    toneColors[isUpvoted ? 'accent' : 'neutral'];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isUpvoted}
      aria-label={`Upvote ${driver.displayName}, ${formatCount(upvoteCount, 'upvote')}`}
      disabled={isOwnProfile}
      onPress={toggleUpvote}
      style={[styles.button, { backgroundColor: palette[background] }]}
    >
      <Icon icon={ArrowBigUp} color={foreground} isFilled={isUpvoted} />
      <AppText variant="detail" weight="semiBold" color={foreground} isTabular>
        {upvoteCount}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 52,
    padding: 6,
    borderRadius: radii.m,
  },
});
