import { useMutation } from '@tanstack/react-query';

import type { CommandInput, CommandName } from '@/domain/api/commands';
import { showToast } from '@/shared/components/feedback/toast';
import { failureMessage } from '@/shared/services/failures';
import { sendCommand } from '@/shared/services/firebase/callServer';

/** A command that needs the network. A refusal, a fault or being offline is told in a toast. */
export const useCommand = <Name extends CommandName>(name: Name) =>
  useMutation({
    mutationFn: (input: CommandInput<Name>) => sendCommand(name, input),
    onError: (error) => showToast(failureMessage(error), 'error'),
  });
