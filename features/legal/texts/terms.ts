import type { Article } from '../article';

export const terms: Article = {
  title: 'Terms of use',
  lead: 'Upheld is free. By using it you agree to be honest with your friends and decent to everyone.',
  sections: [
    {
      heading: 'Your account',
      icon: 'person-outline',
      paragraphs: [
        'You must be at least 13, and old enough where you live to agree to these terms yourself.',
        'Whoever can read your mail can sign in as you, so keep it safe. Don’t pose as someone else.',
      ],
    },
    {
      heading: 'What you post',
      icon: 'create-outline',
      paragraphs: [
        'Your words and photos stay yours. You let us store them and show them to the people you share them with, and nothing more. Post only what you have the right to post.',
        'An outcome is final. A commitment that is done or failed can’t be edited or deleted, except by deleting your account. You can always take its photo down.',
      ],
    },
    {
      heading: 'What is not allowed',
      icon: 'hand-left-outline',
      paragraphs: [
        'We don’t tolerate harassment, threats, hate, sexual or violent content, encouragement of self-harm, spam, or anything unlawful.',
        'Child sexual abuse and exploitation are forbidden in every form. We remove them and report them to the authorities, as our Child safety page says.',
        'Don’t try to reach data that is not yours, or to disrupt the service.',
        'You can block anyone, and report a post, comment or person from its menu. We look at each report within 24 hours, and may remove content and suspend or close accounts that break these terms. We mail you the reason, and you can appeal.',
      ],
    },
    {
      heading: 'What to expect of us',
      icon: 'shield-checkmark-outline',
      paragraphs: [
        'Upheld comes as it is. It may be unavailable at times, and a reminder may come late or not at all, so don’t rely on it where health, safety or money is at stake. As far as the law allows, we are not liable for losses from using it.',
        'We may change the service or these terms, and this page always holds the terms that apply. You can leave whenever you like by deleting your account.',
      ],
    },
  ],
  contact: { prompt: 'Ask us about these terms, or appeal a decision.', subject: 'Terms of use' },
};
