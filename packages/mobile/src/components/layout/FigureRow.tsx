// Two or three figures side by side, each above its label. Goes in a RowGroup.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { spacing } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Row } from './Row';
import { useIsCompactLayout } from './useIsCompactLayout';

interface FigureRowProps {
  figures: { value: string; label: string; icon?: LucideIcon }[];
}

// At a larger scale, three figures do not fit on one line.
const MAX_FONT_SCALE = 1.3;

export function FigureRow({ figures }: FigureRowProps) {
  const palette = usePalette();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.row}>
      {figures.map(({ value, label, icon }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.figure,
            index > 0 && styles.divided,
            { borderColor: palette.border },
          ]}
        >
          <AppText
            variant={isCompact ? 'row' : 'title'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isTabular
          >
            {value}
          </AppText>
          <Row gap="xs">
            {icon && (
              <Icon
                icon={icon}
                size={13}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                color="textSecondary"
              />
            )}
            <AppText
              variant="detail"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              color="textSecondary"
            >
              {label}
            </AppText>
          </Row>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.s,
    paddingVertical: spacing.m,
    paddingHorizontal: spacing.xs,
  },
  figure: { flexGrow: 1, paddingLeft: spacing.m, paddingRight: spacing.xs },
  divided: { borderLeftWidth: 1 },
});
