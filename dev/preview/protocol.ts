/** Names that the browser preview shares with its server and with screenshot scenarios. */

export const API_PATH = '/api';
export const SIGN_IN_PATH = '/sign-in';
export const SIGN_IN_CHANNEL = 'latchwalk-sign-in';
export const AUTHORIZATION_COOKIE = 'latchwalk_preview_authorization';

/** The camera fails to start while this localStorage key exists. */
export const CAMERA_FAILURE_KEY = 'preview.cameraFailure';

export type PreviewPermission = 'camera' | 'library';

/** A permission is denied while this localStorage key exists. */
export function getDenialKey(permission: PreviewPermission): string {
  return `preview.denied.${permission}`;
}

/** The localStorage key of the simulated system font scale. */
export const FONT_SCALE_KEY = 'preview.fontScale';
