import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { getContactsQuery } from '../services/api/contacts';

/** The contacts query. Once loaded, its data is available offline too. */
export function useContacts() {
  return useQuery(getContactsQuery(useServices().http));
}
