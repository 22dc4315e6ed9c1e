// The three hazard types as large tiles: a choice in a form, or one-tap buttons.

import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { HazardIcon } from '../../../components/hazards/HazardIcon';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import type { HazardType } from '../../../domain/hazardCache';
import { HAZARD_NAMES } from '../../../domain/hazardText';
import { spacing } from '../../../theme/metrics';

interface HazardTypeTilesProps {
  /** Without it, each tile is a button. */
  selectedType?: HazardType;
  isDisabled?: boolean;
  onSelect: (type: HazardType) => void;
}

const TILES = [
  { type: 'pothole', label: HAZARD_NAMES.pothole },
  { type: 'crash', label: HAZARD_NAMES.crash },
  { type: 'other', label: 'Other' },
] as const;

export function HazardTypeTiles({
  selectedType,
  isDisabled,
  onSelect,
}: HazardTypeTilesProps) {
  const isChoice = selectedType !== undefined;
  return (
    <Row
      role={isChoice ? 'radiogroup' : 'group'}
      aria-label="Type of hazard"
      align="stretch"
    >
      {TILES.map(({ type, label }) => (
        <Touchable
          key={type}
          role={isChoice ? 'radio' : 'button'}
          aria-checked={isChoice ? type === selectedType : undefined}
          disabled={isDisabled}
          onPress={() => onSelect(type)}
          style={styles.tile}
        >
          <Card isSelected={type === selectedType} style={styles.card}>
            <HazardIcon type={type} size={isChoice ? 40 : 60} />
            <AppText
              variant={isChoice ? 'compact' : 'row'}
              weight="semiBold"
              maxFontSizeMultiplier={1.3}
              color={type === selectedType ? 'accent' : 'text'}
            >
              {label}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.m,
  },
});
