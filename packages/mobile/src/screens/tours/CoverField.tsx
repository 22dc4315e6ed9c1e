// The choice of a tour's cover picture.

import Check from 'lucide-react-native/icons/check';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { TourCoverImage } from '../../components/listings/TourCoverImage';
import { IconCircle } from '../../components/text/IconCircle';
import { usePalette } from '../../context/PaletteContext';
import type { TourCover } from '../../services/api/tours';
import { radii, spacing } from '../../theme/metrics';
import type { TourValues } from './useTourForm';

const COVER_OPTIONS: { cover: TourCover; label: string }[] = [
  { cover: 'coast-road', label: 'Coast road' },
  { cover: 'lighthouse', label: 'Lighthouse' },
  { cover: 'town', label: 'Town' },
];

export function CoverField({ control }: { control: Control<TourValues> }) {
  const palette = usePalette();
  const { field } = useController({ control, name: 'cover' });
  return (
    <Section title="Cover">
      <Row role="radiogroup" aria-label="Cover">
        {COVER_OPTIONS.map(({ cover, label }) => {
          const isSelected = cover === field.value;
          const borderColor = isSelected ? palette.accent : palette.transparent;
          return (
            <Touchable
              key={cover}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => field.onChange(cover)}
              style={[styles.option, { borderColor }]}
            >
              <TourCoverImage cover={cover} thumbnailSize={80} />
              {isSelected && (
                <View style={styles.mark}>
                  <IconCircle icon={Check} size={24} isSolid />
                </View>
              )}
            </Touchable>
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: { padding: 2, borderWidth: 2, borderRadius: radii.l },
  mark: { position: 'absolute', top: spacing.s, right: spacing.s },
});
