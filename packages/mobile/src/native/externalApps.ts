// ExternalApps on React Native's Linking.

import { Linking, Platform } from 'react-native';
import type { ExternalApps } from '../services/device/system';

/** A space or a parenthesis makes the URL invalid on iOS. */
function toDialableNumber(phoneNumber: string): string {
  return phoneNumber.replace(/[^\d+]/g, '');
}

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const nativeExternalApps: ExternalApps = {
  callPhoneNumber: phoneNumber =>
    openUrl(`tel:${toDialableNumber(phoneNumber)}`),

  composeSms(phoneNumber, body) {
    const separator = Platform.OS === 'android' ? '?' : '&';
    return openUrl(
      `sms:${toDialableNumber(phoneNumber)}${separator}body=${encodeURIComponent(body)}`
    );
  },

  openUrl,
};
