/** What the stand-in for expo-localization reports. A test may change any of it. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, { regionCode: 'GB', timeZone: 'UTC', uses24hourClock: true });
}

resetPhone();
