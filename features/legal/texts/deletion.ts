import type { Article } from '../article';

export const deletion: Article = {
  title: 'Delete your account',
  lead: 'You can delete your Upheld account yourself, on a phone or in a browser. It can’t be undone.',
  sections: [
    {
      heading: 'How to do it',
      icon: 'list-outline',
      paragraphs: [
        '1. Sign in, and tap your picture at the top of Home.',
        '2. Open Settings, and choose Delete my account.',
        '3. Type your handle to confirm.',
      ],
    },
    {
      heading: 'What happens at once',
      icon: 'flash-outline',
      paragraphs: [
        'Your profile is removed, and you leave your peers and groups. Every device loses access, and clears its copy when it next connects.',
        'Your handle is free for others. Signing in with the same address starts a new, empty account.',
      ],
    },
    {
      heading: 'What is erased',
      icon: 'trash-outline',
      paragraphs: [
        'Your commitments with their threads, photos, routines, focus sessions, streak, activity and requests, and your comments and reactions on other people’s posts.',
        'Erasing starts at once. It usually ends within two hours. The last backup that holds your data is gone within 30 days.',
        'Mail that has already been sent, such as a report, and our providers’ request logs are not part of your account and are not erased with it.',
      ],
    },
  ],
  contact: {
    prompt: 'Can’t sign in? Ask us to delete the account, writing from its address.',
    subject: 'Delete my Upheld account',
  },
};
