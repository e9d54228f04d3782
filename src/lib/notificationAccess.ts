export type NotificationKind = 'reminder' | 'alert';

/** What the phone says. `askable` is its guess that a prompt would still appear. */
export type NotificationStatus =
  'allowed' | 'askable' | 'blocked' | 'channelBlocked' | 'unsupported';

/** What the app last saw. A fresh Android install looks the same as a refusal without it. */
export const PERMISSION_HISTORIES = [
  'neverAsked',
  'refused',
  'granted',
] as const;
export type PermissionHistory = (typeof PERMISSION_HISTORIES)[number];

export type AccessProblem =
  | 'neverAsked'
  | 'refused'
  | 'refusedForGood'
  | 'revoked'
  | 'channelBlocked'
  | 'unsupported';

export function isGranted(status: NotificationStatus): boolean {
  return status === 'allowed' || status === 'channelBlocked';
}

export function accessProblem(
  status: NotificationStatus,
  history: PermissionHistory,
): AccessProblem | undefined {
  switch (status) {
    case 'allowed':
      return undefined;
    case 'askable':
      return history === 'granted' ? 'revoked' : history;
    case 'blocked':
      return history === 'granted' ? 'revoked' : 'refusedForGood';
    default:
      return status;
  }
}
