import type { IconName } from '@/shared/components/ui/Icon';

export type Article = {
  title: string;
  lead: string;
  sections: { heading: string; icon: IconName; paragraphs: string[] }[];
  /** The closing invitation to write to the operator. */
  contact: { prompt: string; subject: string };
};
