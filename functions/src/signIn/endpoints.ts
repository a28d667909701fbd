import type { Deployment } from '../context';
import { callable } from '../http/callable';
import { callerNetwork } from './callerNetwork';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export const signInEndpoints = ({ context, options }: Deployment) => ({
  requestCode: callable(options, ({ data, rawRequest }) =>
    requestCode(context(), data, callerNetwork(rawRequest.get('X-Forwarded-For'))),
  ),
  verifyCode: callable(options, ({ data }) => verifyCode(context(), data)),
});
