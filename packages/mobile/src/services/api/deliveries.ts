import type { HttpClient } from './httpClient';

export async function resendDelivery(
  http: HttpClient,
  id: string
): Promise<void> {
  await http.post(`/deliveries/${id}/resend`);
}
