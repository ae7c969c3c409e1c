import { viewerText } from '../../../../common/sharing/viewerText';

export const sharing = {
  title: 'Share live readings',
  introduction:
    'Someone else watches these readings as they change, in a browser or in Sightglass. They need no account and cannot edit anything.',
  privacy: 'Labels, sites, notes and photos are not shared.',
  lifetime: 'Ends on Stop, on the next unit or after {{hours}} hours.',
  start: 'Start sharing',
  signedOut: {
    message:
      'Live sharing is part of a company plan. Sign in to let someone watch these readings. They stay on the phone while you sign in.',
    action: 'Sign in',
  },
  seatInactive:
    'Live sharing needs an active seat. Ask the office to activate yours. You can keep measuring.',
  errors: {
    offline: 'Live sharing needs coverage. Move to where you have a connection, then try again.',
    shareSheet: 'The phone could not send the link. Read out the code instead.',
  },
  qrCode: 'QR code of the link',
  instructions: 'Scan the QR code, or enter this code at {{address}}',
  expiry: 'Ends at {{time}}. Values update while Sightglass is open.',
  sendLink: 'Send link',
  stop: 'Stop',
  stopSharing: 'Stop sharing',
  status: {
    sharing: 'Sharing',
    code: 'Code {{code}}',
    reconnecting: 'No connection',
    unrevoked: 'Sharing stopped. The link shows the last values until you have coverage again.',
    ended: 'Sharing has ended',
  },
  watch: 'Watch a live share',
  scanner: {
    title: 'Scan QR code',
    hint: 'Point the camera at the QR code on the technician’s phone.',
    otherCode: 'That QR code is not a Sightglass share.',
  },
  unreachable: {
    title: 'Cannot reach the share',
    message: 'Check your connection. It opens as soon as the server answers.',
  },
  viewer: viewerText,
} as const;
