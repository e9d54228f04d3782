import type {PhoneState} from './types';

export const HOME_TOWN = '063060';
export const MONDAY_MORNING = '2027-01-04T10:00:00+01:00';

export type StoredRecord = {version: number; data: object};

/**
 * The phone of a resident of Pozzuoli who has allowed notifications, as release
 * 1 stored it. The help has been offered: it would need Reanimated, for which
 * the host has no stand-in.
 */
export function residentPhone(calendar?: StoredRecord): PhoneState {
  const records = {
    settings: {
      version: 1,
      data: {
        homeMunicipalityId: HOME_TOWN,
        alertsEnabled: true,
        disclaimerAcceptedAt: '2027-01-01T09:00:00.000Z',
      },
    },
    prompts: {
      version: 1,
      data: {
        notificationPermission: 'granted',
        isHelpOffered: true,
        lastEveningShown: null,
      },
    },
    ...(calendar && {calendar}),
  };
  const file = Object.entries(records).map(([key, record]) => [
    key,
    JSON.stringify(record),
  ]);
  return {files: {'records-0': Object.fromEntries(file)}, scheduled: {}};
}
