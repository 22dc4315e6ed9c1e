// Looks like the search field, and opens the search.

import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { usePalette } from '../../../context/PaletteContext';
import { radii, spacing } from '../../../theme/metrics';

export function PlaceSearchButton({ onPress }: { onPress: () => void }) {
  const backgroundColor = usePalette().fill;
  return (
    <Touchable onPress={onPress} style={[styles.field, { backgroundColor }]}>
      <Icon icon={Search} color="textSecondary" />
      <AppText color="textSecondary" weight="medium">
        Where to?
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: 50,
    paddingHorizontal: spacing.l,
    borderRadius: radii.m,
  },
});
