// The profile photo. A chosen photo is uploaded when the form is saved.

import Camera from 'lucide-react-native/icons/camera';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { InlineError } from '../../components/feedback/InlineError';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Avatar } from '../../components/text/Avatar';
import { useServices } from '../../context/ServicesContext';
import type { DriverProfileValues } from './useDriverProfileForm';

interface PhotoFieldProps {
  control: Control<DriverProfileValues>;
  savedPhotoUrl: string | null;
}

export function PhotoField({ control, savedPhotoUrl }: PhotoFieldProps) {
  const { device, feedback } = useServices();
  const displayName = useWatch({ control, name: 'displayName' });
  const { field, fieldState } = useController({ control, name: 'photo' });

  function getPhotoUrl(): string | null {
    if (field.value === 'unchanged') return savedPhotoUrl;
    return field.value === 'removed' ? null : field.value.uri;
  }

  async function handlePick() {
    try {
      const photo = await device.photoPicker.pickPhoto();
      if (photo) field.onChange(photo);
    } catch {
      feedback.showToast('warning', 'Couldn’t open that photo. Try another.');
    }
  }

  const photoUrl = getPhotoUrl();
  return (
    <Column gap="s">
      <Row gap="l">
        <Avatar name={displayName} photoUrl={photoUrl} size={80} />
        <Column isFlexible>
          <Row gap="xs" wraps>
            <Button
              label={photoUrl ? 'Change photo' : 'Add a photo'}
              icon={Camera}
              variant="secondary"
              size="small"
              onPress={handlePick}
            />
            {photoUrl ? (
              <Button
                label="Remove"
                accessibilityLabel="Remove photo"
                variant="plain"
                size="small"
                onPress={() =>
                  field.onChange(savedPhotoUrl ? 'removed' : 'unchanged')
                }
              />
            ) : null}
          </Row>
        </Column>
      </Row>
      <InlineError message={fieldState.error?.message} />
    </Column>
  );
}
