import type { Article } from '../article';

export const privacy: Article = {
  title: 'Privacy policy',
  lead: 'What you put in Upheld is shown only to the people you choose. There are no ads and no tracking, and we sell nothing about you.',
  sections: [
    {
      heading: 'What we keep',
      icon: 'file-tray-full-outline',
      paragraphs: [
        'Your account: e-mail address, handle, display name, profile photo, timezone, settings, and when you last opened the app.',
        'What you do: commitments and their outcomes, routines, time away, photos, focus sessions, streaks, comments, reactions, muted threads, nudges, peers, groups and their links, challenges, blocks and reports.',
        'When we decide on a report about you, or suspend your account, we keep a record of what we did and why. It is erased with the account. If we delete an account ourselves, we keep the date, the reason and its former random id.',
        'A sign-in code is stored only as a hash, and works for 10 minutes. To limit misuse, a hash of the IP address that asked for or tried a code is kept for up to two hours after its last request. If you sign in with Apple or Google, we also keep what links your account to theirs.',
        'Photos are re-encoded on your device, which removes their location and other metadata. Upheld never reads your contacts or your location.',
      ],
    },
    {
      heading: 'Who sees it',
      icon: 'eye-outline',
      paragraphs: [
        'Any member who searches for your handle, or meets you in a thread or group, sees your handle, display name and profile photo. No member sees your e-mail address.',
        'Your peers see your streak and the commitments that you share with peers, with their notes, photos and threads. Members of a group see its commitments, leaderboard and challenges. Your place in a finished challenge stays in the group until your account is deleted.',
        'Anyone who has a group’s link, with or without an account, sees its creator’s display name, the group’s name, its commitments and the number of free seats. Someone who is invited also sees its members and its challenge. Neither sees any outcome.',
        'Your peers and group mates can see the dates of your time away. Members of a group also see how you have kept each of its commitments, day by day.',
        'No other member sees a private commitment, though completing one counts toward the streak that your peers see.',
        'From what you share, peers also see your last seven days and whether you have gone quiet. If you delete a shared commitment after its first hour, those who nudged, reacted or commented are told its title.',
        'While you focus on a shared commitment, or have joined a friend’s session, everyone who can see that commitment can see so. Your other sessions are yours alone.',
        'Your comment or reaction is seen by everyone who can see that commitment, who may not all be your peers.',
        'When something is reported, we receive a copy of it and the names of the accounts involved. Upheld is not end-to-end encrypted, so those who run it can read what is stored.',
      ],
    },
    {
      heading: 'Who handles it for us',
      icon: 'server-outline',
      paragraphs: [
        'Google’s Firebase runs sign-in, the database and our server, and logs requests with their IP addresses. A mail provider delivers sign-in codes, reports, news of your friends, and reminders if you ask for them by e-mail.',
        'Mail about friends says who did what kind of thing, and holds no title, comment or photo. So your name reaches your peers’ mail, and your handle that of others whom you contact. A reminder’s mail holds the titles of your own commitments.',
        'Sentry receives crash reports. They say where the fault happened and on what system, and name no account. When a phone’s own code crashes, the report also holds the phone’s model and state, a random id for that installation, and the system’s error message, which on rare occasions quotes something that was on screen.',
        'All traffic is encrypted with TLS.',
      ],
    },
    {
      heading: 'On your device',
      icon: 'phone-portrait-outline',
      paragraphs: [
        'Upheld saves a copy of what you can see, so that it works offline. Signing out clears that copy, your unsent drafts and your scheduled reminders. Actions that have not synced, or were refused, stay for your next sign-in.',
        'The camera runs only while you take a photo or scan a code. Codes are read on the device.',
      ],
    },
    {
      heading: 'Your choices',
      icon: 'options-outline',
      paragraphs: [
        'We keep your data for as long as you have an account. In Settings you can download it, or delete the account, which ends access at once and erases the data within 30 days, from our backups too.',
        'Mail about friends is on until you turn it off, in Settings or by the link in each mail. It stops by itself, as reminders by e-mail do, once you have not opened Upheld for 30 days.',
        'You can remove any comment from your own posts, and take a photo down. It is erased from our server, and from friends’ devices when they next connect.',
        'Removing a peer hides what you share with peers from both sides at once.',
      ],
    },
  ],
  contact: { prompt: 'Ask us anything about your data, or have it corrected.', subject: 'Privacy' },
};
