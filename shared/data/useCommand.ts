import { useMutation } from '@tanstack/react-query';

import type { CommandInput, CommandName } from '@/domain/commands';
import { showToast } from '@/shared/feedback/toast';
import { sendCommand } from '@/shared/firebase/callServer';
import { failureMessage } from '@/shared/sync/failures';

/** A command that needs the network. A refusal, a fault or being offline is told in a toast. */
export const useCommand = <Name extends CommandName>(name: Name) =>
  useMutation({
    mutationFn: (input: CommandInput<Name>) => sendCommand(name, input),
    onError: (error) => showToast(failureMessage(error), 'error'),
  });
