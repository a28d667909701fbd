import { create } from 'zustand';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type OpenQuestion = Required<Question> & { answer: (confirmed: boolean) => void };

export const useOpenQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Resolves to true only on the confirming button. Dismissing it, or a newer question, answers no. */
export function askToConfirm({ cancelLabel = 'Cancel', destructive = false, ...words }: Question) {
  useOpenQuestion.getState().question?.answer(false);
  return new Promise<boolean>((resolve) => {
    const question: OpenQuestion = {
      ...words,
      cancelLabel,
      destructive,
      answer(confirmed) {
        if (useOpenQuestion.getState().question === question) useOpenQuestion.setState({ question: null });
        resolve(confirmed);
      },
    };
    useOpenQuestion.setState({ question });
  });
}
