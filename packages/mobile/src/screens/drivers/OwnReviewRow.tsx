// The user's rating of a driver, or stars that start one.

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/controls/ListRow';
import { Column } from '../../components/layout/Column';
import { AppText } from '../../components/text/AppText';
import type { DriverDetail } from '../../services/api/drivers';
import { spacing } from '../../theme/metrics';
import { StarPicker } from './StarPicker';
import { Stars } from './Stars';

export function OwnReviewRow({ driver }: { driver: DriverDetail }) {
  const navigation = useNavigation();
  const { myReview } = driver;
  const openEditor = (stars: number) =>
    navigation.navigate('DriverReview', { driver, stars });

  if (myReview) {
    return (
      <ListRow
        title="Your rating"
        trailing={
          <AppText variant="compact" weight="semiBold" color="accent">
            Edit
          </AppText>
        }
        onPress={() => openEditor(myReview.stars)}
      >
        <Stars count={myReview.stars} />
      </ListRow>
    );
  }
  return (
    <Column style={styles.prompt}>
      <AppText variant="compact" align="center">
        Travelled with this driver? Tap to rate.
      </AppText>
      <StarPicker value={0} onChange={openEditor} />
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { padding: spacing.m, paddingBottom: spacing.s },
});
