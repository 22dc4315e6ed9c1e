// The entry to one of the two safety features.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { useIsNarrowPhone } from '../../../components/layout/useIsNarrowPhone';
import { AppText } from '../../../components/text/AppText';
import { IconCircle } from '../../../components/text/IconCircle';
import { spacing } from '../../../theme/metrics';

interface FeatureCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function FeatureCard({
  icon,
  title,
  subtitle,
  onPress,
}: FeatureCardProps) {
  const isNarrow = useIsNarrowPhone();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      onPress={onPress}
      style={isLargeText ? styles.fullRow : styles.halfRow}
    >
      <Card
        style={[
          styles.card,
          isNarrow && styles.narrowCard,
          isLargeText && styles.rowCard,
        ]}
      >
        <IconCircle icon={icon} size={isNarrow ? 28 : 36} isSolid />
        <Column style={styles.text}>
          <AppText variant={isNarrow ? 'compact' : 'row'} weight="semiBold">
            {title}
          </AppText>
          {/* Without it, a small phone shows the whole menu and the map buttons. */}
          {!isNarrow && (
            <AppText variant="detail" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halfRow: { flex: 1 },
  fullRow: { width: '100%' },
  card: {
    flexGrow: 1,
    gap: spacing.s,
    paddingVertical: spacing.m,
    paddingLeft: spacing.m + 2,
    paddingRight: spacing.xs,
  },
  narrowCard: {
    gap: spacing.xs,
    paddingVertical: spacing.s,
    paddingLeft: spacing.s + 2,
  },
  rowCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  text: { flexShrink: 1 },
});
