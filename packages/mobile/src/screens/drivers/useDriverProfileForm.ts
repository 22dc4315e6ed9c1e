import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import type { VehicleType } from '../../domain/driver';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useEditorSubmit } from '../../hooks/useEditorSubmit';
import { useUser } from '../../hooks/useSession';
import {
  deleteDriverPhoto,
  deleteDriverProfile,
  saveDriverProfile,
  uploadDriverPhoto,
  type DriverDetail,
} from '../../services/api/drivers';
import type { PickedPhoto } from '../../services/device/pickers';

export type PhotoChange = PickedPhoto | 'unchanged' | 'removed';

export interface DriverProfileValues {
  photo: PhotoChange;
  displayName: string;
  area: string;
  vehicleType: VehicleType;
  seats: string;
  make: string;
  colour: string;
  plate: string;
}

const CHANGED_RESOURCES = ['drivers', 'tours'];

export function useDriverProfileForm(profile: DriverDetail | null) {
  const { feedback, http } = useServices();
  const user = useUser();
  const closeScreen = useEffectEvent(useCloseScreen());
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm<DriverProfileValues>({
    defaultValues: {
      photo: 'unchanged',
      displayName: profile?.displayName ?? user.displayName,
      area: profile?.area ?? '',
      vehicleType: profile?.vehicleType ?? 'car',
      seats: profile?.seats.toString() ?? '',
      make: profile?.make ?? '',
      colour: profile?.colour ?? '',
      plate: profile?.plate ?? '',
    },
  });

  const deleteAction = useAction(async () => {
    await deleteDriverProfile(http);
    feedback.showToast('success', 'Your driver profile is deleted.');
    setIsDeleted(true);
  }, CHANGED_RESOURCES);

  const submission = useEditorSubmit(form, {
    async saveValues({ photo, seats, ...details }) {
      // The server takes a photo only for a profile that exists.
      await saveDriverProfile(http, { ...details, seats: Number(seats) });
      if (photo === 'removed') await deleteDriverPhoto(http);
      else if (photo !== 'unchanged') await uploadDriverPhoto(http, photo);
    },
    changedResources: CHANGED_RESOURCES,
    confirmation: 'Your driver profile is saved.',
    isDiscardAllowed: isDeleted,
  });

  // Runs after the discard guard above has been lifted.
  useEffect(() => {
    if (isDeleted) closeScreen();
  }, [isDeleted]);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await feedback.askConfirmation({
      title: 'Delete your driver profile?',
      message:
        'Your photo, ratings and upvotes are deleted for good. Your Waykeep account stays.',
      confirmLabel: 'Delete profile',
      isDestructive: true,
    });
    if (isConfirmed) deleteAction.mutate();
  }

  return {
    control: form.control,
    submission,
    confirmDeletion,
    isDeleting: deleteAction.isPending,
  };
}
