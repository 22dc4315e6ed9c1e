import { useServices } from '../../context/ServicesContext';
import {
  createAuthSession,
  requestSignInCode,
} from '../../services/api/accounts';

export function useSignIn() {
  const { http, session } = useServices();
  return {
    sendCode: (email: string) => requestSignInCode(http, email),
    async signIn(email: string, code: string): Promise<void> {
      await session.startSession(
        await createAuthSession(http, { email, code })
      );
    },
  };
}
