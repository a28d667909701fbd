import type { Article } from '../article';

export const support: Article = {
  title: 'Support',
  lead: 'Quick answers to what can go wrong, and how to reach us.',
  sections: [
    {
      heading: 'My code didn’t arrive',
      icon: 'key-outline',
      paragraphs: [
        'Check the address and your spam folder, then choose Resend code. Only the newest code works, once, for 10 minutes.',
        'An address gets five codes an hour. After five wrong codes it is locked for 15 minutes, and then needs a new code.',
      ],
    },
    {
      heading: 'I finished while offline',
      icon: 'cloud-offline-outline',
      paragraphs: [
        'It counts if you marked it complete before the deadline and Upheld syncs within 24 hours of that. Open the app once you are back online. Until then your peers may see it as failed.',
      ],
    },
    {
      heading: 'My streak went back to 0',
      icon: 'flame-outline',
      paragraphs: [
        'A day counts when you complete at least one commitment before midnight in your timezone, and a day without one ends the streak. If you have travelled, check the timezone in Settings.',
      ],
    },
    {
      heading: 'Reminders don’t ring',
      icon: 'notifications-outline',
      paragraphs: [
        'On a phone, allow notifications for Upheld in the system’s settings. In a browser, turn on reminders by e-mail in Upheld’s Settings.',
      ],
    },
    {
      heading: 'Someone is bothering me',
      icon: 'shield-outline',
      paragraphs: [
        'Open the menu on their profile, post or comment. Block ends your link, stops their requests and hides their comments, and they are not told. Report sends it to us.',
      ],
    },
  ],
  contact: { prompt: 'Still stuck? Tell us your handle and what happened.', subject: 'Help with Upheld' },
};
