// The entry to one of the two safety features.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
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
  return (
    <Touchable onPress={onPress} style={styles.touchArea}>
      <Card style={styles.card}>
        <IconCircle icon={icon} size={36} isSolid />
        <Column>
          <AppText variant={isNarrow ? 'compact' : 'row'} weight="semiBold">
            {title}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // With large text the cards no longer fit side by side, and wrap.
  touchArea: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  card: {
    flexGrow: 1,
    gap: spacing.s,
    paddingVertical: spacing.m,
    paddingLeft: spacing.m + 2,
    paddingRight: spacing.xs,
  },
});
