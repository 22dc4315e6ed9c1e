import { useServices } from '../context/ServicesContext';

/** Calling, texting, opening and copying, each with its feedback. */
export function useExternalActions() {
  const { device, feedback } = useServices();
  const showFailure = (message: string) => () =>
    feedback.showToast('warning', message);

  return {
    callPhoneNumber: (phoneNumber: string) =>
      device.externalApps
        .callPhoneNumber(phoneNumber)
        .catch(showFailure(`Couldn’t start the call. Dial ${phoneNumber}.`)),
    composeSms: (phoneNumber: string, body: string) =>
      device.externalApps
        .composeSms(phoneNumber, body)
        .catch(
          showFailure(`Couldn’t open your messages. Text ${phoneNumber}.`)
        ),
    openUrl: (url: string) =>
      device.externalApps
        .openUrl(url)
        .catch(showFailure('Couldn’t open the link.')),
    copyText(text: string, confirmation: string) {
      device.clipboard.copyText(text);
      feedback.showToast('success', confirmation);
    },
  };
}
