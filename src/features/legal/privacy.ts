import type { LegalSection } from './types';

export const PRIVACY_SUMMARY =
  'Rendita keeps only what it needs to work. It has no advertising and no tracking, and never asks for your location.';

export const PRIVACY_SECTIONS: LegalSection[] = [
  {
    icon: 'server-outline',
    title: 'On our server',
    paragraphs: [
      'Your email address, a salted hash of your password or your Google account’s identifier, and when you signed up, accepted the disclaimer and last used each session.',
      'Your financing profile, search area, filters and theme, your likes and passes, and your own figures and notes. No other user can see them.',
      'To slow down password guessing, we briefly count attempts under a hash of the email address and of the IP address.',
    ],
  },
  {
    icon: 'phone-portrait-outline',
    title: 'On this phone',
    paragraphs: [
      'A copy of your choices and of recent properties, so that the app works offline. Your session is held in the phone’s secure storage. Signing out erases both.',
    ],
  },
  {
    icon: 'share-social-outline',
    title: 'What others see',
    paragraphs: [
      'Photos load from the platform that publishes the listing, which therefore sees your IP address. Our mail provider handles your email address when we send you a link. If you sign in with Google, Google knows that you use Rendita.',
    ],
  },
  {
    icon: 'download-outline',
    title: 'Export or delete',
    paragraphs: [
      'In Settings, “Export my data” gives you a copy of your data in one file.',
      '“Delete account” erases your email address, your password and this phone’s copy at once, and everything else within 30 days. Your other phones erase their copy the next time they connect.',
    ],
  },
];
