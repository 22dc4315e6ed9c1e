import { useState } from 'react';
import type { Contact } from '../../domain/contacts';
import { useContacts } from '../../hooks/useContacts';

export type ContactSelection = ReturnType<typeof useContactSelection>;

/** Every contact with `eventSwitch` on is selected at first, also a new one. */
export function useContactSelection(eventSwitch: 'onTrip' | 'onShare') {
  const query = useContacts();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const isSelectable = (contact: Contact) => contact[eventSwitch];

  function toggleContact({ id }: Contact): void {
    setExcludedIds(ids =>
      ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]
    );
  }

  return {
    query,
    selectedContacts: (query.data ?? [])
      .filter(isSelectable)
      .filter(({ id }) => !excludedIds.includes(id)),
    isSelectable,
    toggleContact,
  };
}
