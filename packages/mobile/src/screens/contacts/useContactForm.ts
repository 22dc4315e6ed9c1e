import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import type { Contact } from '../../domain/contacts';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';

export type ContactValues = ReturnType<typeof getInitialValues>;

function getInitialValues(contact: Contact | undefined) {
  return {
    name: contact?.name ?? '',
    phone: contact?.phone ?? '',
    email: contact?.email ?? '',
    onPanic: contact?.onPanic ?? true,
    onTrip: contact?.onTrip ?? true,
    onShare: contact?.onShare ?? true,
    viaPush: contact?.viaPush ?? true,
    viaSms: contact?.viaSms ?? true,
    viaEmail: contact?.viaEmail ?? true,
  };
}

/** Edits `contact`, or a new one without it. Saving or deleting closes the screen. */
export function useContactForm(contact: Contact | undefined) {
  const closeScreen = useCloseScreen();
  const { contacts, feedback } = useServices();
  // A retry after a lost response repeats the id, and so adds no duplicate.
  const [newId] = useState(() => createUuid());
  const form = useForm({ defaultValues: getInitialValues(contact) });
  const isRetry = form.formState.submitCount > 0;

  const submission = useFormSubmit(form, async values => {
    if (!contact) await contacts.addContact({ ...values, id: newId });
    // A repeated id returns the first attempt's contact, without later edits.
    if (contact || isRetry)
      await contacts.changeContact(contact?.id ?? newId, values);
    closeScreen();
  });
  const deletion = useAction(async (id: string) => {
    await contacts.removeContact(id);
    closeScreen();
  });
  useDiscardGuard(
    form.formState.isDirty && !submission.isSubmitting && !deletion.isPending
  );

  async function confirmDeletion({ id, name }: Contact): Promise<void> {
    const isConfirmed = await feedback.askConfirmation({
      title: `Delete ${name}?`,
      message:
        'They’ll get no more alerts, and their links to your location stop working. They won’t be told.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  return {
    ...submission,
    control: form.control,
    confirmDeletion,
    isDeleting: deletion.isPending,
  };
}
