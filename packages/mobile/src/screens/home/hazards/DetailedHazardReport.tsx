// The full hazard report: its type, its location and an optional note.

import CarFront from 'lucide-react-native/icons/car-front';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/controls/FormTextField';
import { InlineError } from '../../../components/feedback/InlineError';
import { Notice } from '../../../components/feedback/Notice';
import { SheetPanel } from '../../../components/map/SheetPanel';
import type { Coordinates } from '../../../domain/geometry';
import type { HazardType } from '../../../domain/hazardCache';
import { useDiscardConfirmation } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { fieldLimits } from '../../../services/api/generated/fieldLimits';
import { HazardTypeTiles } from './HazardTypeTiles';
import { ReportLocationRow } from './ReportLocationRow';
import { SelectedHazardPin } from './SelectedHazardPin';
import { useHazardReport } from './useHazardReport';
import { useIsOperatingVehicle } from './useIsOperatingVehicle';

interface DetailedHazardReportProps {
  userPosition: Coordinates | null;
  initialCoordinates?: Coordinates;
  onClose: () => void;
}

export function DetailedHazardReport({
  userPosition,
  initialCoordinates,
  onClose,
}: DetailedHazardReportProps) {
  const reportHazard = useHazardReport();
  const confirmDiscard = useDiscardConfirmation();
  const isOperatingVehicle = useIsOperatingVehicle();
  const [chosenCoordinates, setChosenCoordinates] =
    useState(initialCoordinates);
  const coordinates = chosenCoordinates ?? userPosition;
  const form = useForm<{ type: HazardType; note: string }>({
    defaultValues: { type: 'pothole', note: '' },
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      if (!coordinates) return;
      const note = values.note.trim() || undefined;
      await reportHazard({ ...coordinates, type: values.type, note });
      onClose();
    }
  );

  async function handleClose() {
    const hasNote = form.getValues('note').trim() !== '';
    if (!hasNote || (await confirmDiscard())) onClose();
  }

  return (
    <>
      {coordinates && (
        <SelectedHazardPin type={type} coordinates={coordinates} />
      )}
      <SheetPanel
        title="Report hazard"
        onClose={handleClose}
        footer={
          <>
            <InlineError message={errorMessage} />
            <Button
              label="Send report"
              isDisabled={!coordinates}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <HazardTypeTiles
          selectedType={type}
          onSelect={newType => form.setValue('type', newType)}
        />
        <ReportLocationRow
          coordinates={coordinates}
          isChosen={chosenCoordinates !== undefined}
          onChange={setChosenCoordinates}
        />
        {isOperatingVehicle ? (
          <Notice icon={CarFront} title="Add a note when you’ve stopped" />
        ) : (
          <FormTextField
            control={form.control}
            name="note"
            label="Note (optional)"
            placeholder="Which lane is it in?"
            maxLength={fieldLimits.HazardReportRequest.note.maxLength}
            hint="Shown without your name."
            hasCounter
          />
        )}
      </SheetPanel>
    </>
  );
}
