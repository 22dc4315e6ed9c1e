// A rating as five stars, of which `count` are filled.

import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { MAX_STAR_COUNT } from '../../domain/driver';

export function Stars({ count }: { count: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${count} of ${MAX_STAR_COUNT} stars`}
      style={styles.row}
    >
      {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
        <Icon
          key={index}
          icon={Star}
          size={14}
          color={index < count ? 'rating' : 'handle'}
          isFilled={index < count}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });
