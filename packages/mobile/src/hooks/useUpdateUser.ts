import { useServices } from '../context/ServicesContext';
import { updateUser, type UserChanges } from '../services/api/accounts';

export function useUpdateUser() {
  const { http, queryClient, session } = useServices();
  return async (changes: UserChanges): Promise<void> => {
    const user = await updateUser(http, changes);
    // A fetch that started before the change would bring the old values back.
    await queryClient.cancelQueries({ queryKey: ['me'] });
    session.setUser(user);
  };
}
