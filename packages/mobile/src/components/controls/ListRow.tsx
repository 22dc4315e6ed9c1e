// A row of a list or a RowGroup. With `onPress`, it is a button.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palette';
import { Column } from '../layout/Column';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a button if the row is one. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  /** Removes the side padding, for a row outside a card. */
  isFlush?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  children,
  isFlush,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const style = [styles.row, !isFlush && styles.inset];
  const content = (
    <>
      {leading}
      <Column isFlexible style={styles.text}>
        <AppText variant="row" weight="medium" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon
          icon={ChevronRight}
          size={18}
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
        />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: 52,
    paddingVertical: spacing.m,
  },
  inset: { paddingHorizontal: spacing.l },
  text: { gap: 2 },
});
