import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod/v3';

import { characterCount } from '@/domain/input/text';
import { zodResolver } from '@/shared/utils/zodResolver';

import { Button } from './Button';
import { FormTextField } from './FormTextField';

const schema = z.object({
  title: z.string().refine((text) => characterCount(text) <= 5, 'Too long.'),
});

function Form({ onSave }: { onSave: () => void }) {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { title: '' } });
  return (
    <>
      <FormTextField control={control} name="title" label="Title" hint="Keep it short." limit={5} />
      <Button label="Save" onPress={handleSubmit(onSave)} />
    </>
  );
}

it('counts an emoji as one character, and only near the limit', async () => {
  render(<Form onSave={jest.fn()} />);
  await userEvent.paste(screen.getByLabelText('Title'), '🔥🔥🔥');
  expect(screen.queryByText(/\/5/)).toBeNull();

  await userEvent.paste(screen.getByLabelText('Title'), ' 🔥🔥🔥🔥 ');
  expect(screen.getByText('4/5')).toBeOnTheScreen();
});

it('keeps text that is over the limit, and shows the error in place of the hint', async () => {
  const onSave = jest.fn();
  render(<Form onSave={onSave} />);
  await userEvent.type(screen.getByLabelText('Title'), 'Run far');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Too long.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too long.');
  expect(screen.queryByText('Keep it short.')).toBeNull();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Run far');
  expect(onSave).not.toHaveBeenCalled();
});
