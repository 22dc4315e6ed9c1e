// Chooses the point under a fixed pin, by moving the map.

import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Button } from '../../../components/controls/Button';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { MapSlot } from '../../../components/map/MapSlot';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { AppText } from '../../../components/text/AppText';
import { IconCircle } from '../../../components/text/IconCircle';
import { useMapPalette } from '../../../context/PaletteContext';
import { formatCoordinates } from '../../../domain/formatting';
import { useLocationDescription } from '../../../hooks/useLocationDescription';
import { hasErrorCode } from '../../../services/api/ApiError';
import type { SheetProps } from '../../../stores/homeSheet';
import { usePickedPoint } from './usePickedPoint';

export const UNNAMED_POINT_NAME = 'Point on the map';

const MAX_FONT_SCALE = 1.4;

export function PointPickerSheet({
  title,
  onSelect,
  onClose,
}: SheetProps<'pointPicker'>) {
  const point = usePickedPoint();
  const { data: description, error } = useLocationDescription(point);
  const name = description?.name ?? UNNAMED_POINT_NAME;
  const isOutsideArea = hasErrorCode(error, 'outside_covered_area');

  function getStatus(): string {
    if (isOutsideArea) return 'Outside the covered area';
    return description || error ? name : 'Finding the street…';
  }

  function handleConfirm() {
    if (!point) return;
    onClose();
    onSelect({ name, lat: point.lat, lng: point.lng });
  }

  return (
    <>
      <MapSlot name="center">
        <CenterPin isLifted={!point} />
      </MapSlot>
      <SheetPanel
        title={title}
        subtitle="Move the map to place the pin."
        onClose={onClose}
        footer={
          <Button
            label="Use this point"
            isDisabled={!point}
            onPress={handleConfirm}
          />
        }
      >
        {/* Single lines keep the sheet's height, and so the pin, still. */}
        <Row role="status" gap="m">
          {isOutsideArea ? (
            <IconCircle icon={MapPinOff} tone="warning" />
          ) : (
            <IconCircle icon={MapPin} />
          )}
          <Column isFlexible>
            <AppText
              variant="row"
              weight="medium"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {getStatus()}
            </AppText>
            <AppText
              variant="detail"
              color="textSecondary"
              numberOfLines={1}
              isTabular
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {point ? formatCoordinates(point) : 'Moving the pin'}
            </AppText>
          </Column>
        </Row>
      </SheetPanel>
    </>
  );
}

/** The pin's tip is at the centre of the drawing. */
function CenterPin({ isLifted }: { isLifted: boolean }) {
  const { position, outline, cluster } = useMapPalette();
  return (
    <View aria-hidden>
      <Svg width={44} height={108} style={StyleSheet.absoluteFill}>
        <Circle cx={22} cy={54} r={3} fill={cluster} stroke={outline} />
      </Svg>
      <Svg width={44} height={108} style={isLifted && styles.lifted}>
        <Path
          d="M22 52C17 44 5 34 5 21a17 17 0 0 1 34 0c0 13-12 23-17 31Z"
          fill={position}
          stroke={outline}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={22} cy={21} r={6} fill={outline} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lifted: { transform: [{ translateY: -10 }] },
});
