// A compact text button whose touch area extends beyond its line.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

export function TextLink({ label, onPress, icon }: TextLinkProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      {icon && <Icon icon={icon} size={16} color="accent" />}
      <AppText variant="compact" weight="semiBold" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -spacing.m,
  },
});
