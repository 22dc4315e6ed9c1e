// The driver's name, area and vehicle.

import { useController, type Control } from 'react-hook-form';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { FormTextField } from '../../components/controls/FormTextField';
import { Section } from '../../components/layout/Section';
import { requireText } from '../../domain/fieldRules';
import { validateSeatCount } from '../../domain/seatCount';
import { fieldLimits } from '../../services/api/generated/fieldLimits';
import type { DriverProfileValues } from './useDriverProfileForm';
import { VEHICLE_OPTIONS } from './vehicleOptions';

const limits = fieldLimits.DriverProfileRequest;

export function DriverProfileFields({
  control,
}: {
  control: Control<DriverProfileValues>;
}) {
  const { field: vehicleTypeField } = useController({
    control,
    name: 'vehicleType',
  });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        rules={{ validate: requireText('Enter the name travellers will see.') }}
        label="Display name"
        autoCapitalize="words"
        maxLength={limits.displayName.maxLength}
      />
      <FormTextField
        control={control}
        name="area"
        rules={{ validate: requireText('Enter where you drive.') }}
        label="Area"
        placeholder="Town or district"
        autoCapitalize="words"
        maxLength={limits.area.maxLength}
      />
      <Section title="Vehicle type">
        <ChipGroup
          label="Vehicle type"
          options={VEHICLE_OPTIONS}
          value={vehicleTypeField.value}
          onChange={vehicleTypeField.onChange}
        />
      </Section>
      <FormTextField
        control={control}
        name="seats"
        rules={{
          validate: text => validateSeatCount(text, limits.seats.maximum),
        }}
        label="Passenger seats"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="make"
        label="Make and model (optional)"
        autoCapitalize="words"
        maxLength={limits.make.maxLength}
      />
      <FormTextField
        control={control}
        name="colour"
        label="Colour (optional)"
        maxLength={limits.colour.maxLength}
      />
      <FormTextField
        control={control}
        name="plate"
        label="Number plate (optional)"
        hint="Shown on your profile, and in the alerts of trips planned with you."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={limits.plate.maxLength}
      />
    </>
  );
}
