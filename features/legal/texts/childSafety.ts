import type { Article } from '../article';

export const childSafety: Article = {
  title: 'Child safety',
  lead: 'Upheld does not tolerate child sexual abuse and exploitation (CSAE). These standards hold for every account, and for private items too.',
  sections: [
    {
      heading: 'What is forbidden',
      icon: 'hand-left-outline',
      paragraphs: [
        'Any photo or words that show, describe, ask for or promote the sexual abuse of someone under 18, or that sexualize them, whether real or made up.',
        'Grooming, sextortion and trafficking, and any other sexual approach to someone under 18.',
        'Upheld is not for children under 13. We delete an account when we learn that it belongs to one.',
      ],
    },
    {
      heading: 'How to report it',
      icon: 'flag-outline',
      paragraphs: [
        'If a child is in danger now, call your local emergency number first.',
        'Open the menu on the profile, post or comment, choose Report, and give “A child is at risk” as the reason. The person is not told who reported them.',
        'You can also write to us, with or without an account. Give the handle and what you saw. Never copy or send the material itself.',
      ],
    },
    {
      heading: 'What we do',
      icon: 'shield-checkmark-outline',
      paragraphs: [
        'We look at these reports before all others. When we find child sexual abuse material, we remove it and suspend the account.',
        'We report it to the National Center for Missing & Exploited Children, or to the authority that our country’s law names, and keep the evidence that the law requires.',
      ],
    },
  ],
  contact: {
    prompt: 'Our child-safety contact answers members, parents and the authorities.',
    subject: 'Child safety',
  },
};
