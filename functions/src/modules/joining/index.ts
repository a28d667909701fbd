import { callable } from '../../platform/commands';
import type { Deployment } from '../../platform/context';
import type { ServerModule } from '../../platform/module';
import { joinByLink, makeGroupLink, openGroupLink, previewGroup, revokeGroupLink } from './groupLinks';
import { answerRequest, removePeer, requestPeer, withdrawRequest } from './requests';

export const joiningEndpoints = ({ context, options }: Deployment) => ({
  previewGroup: callable(options, ({ data }) => previewGroup(context(), data)),
});

export const joiningModule = {
  commands: {
    requestPeer,
    answerRequest,
    withdrawRequest,
    removePeer,
    makeGroupLink,
    revokeGroupLink,
    openGroupLink,
    joinByLink,
  },
} satisfies ServerModule;
