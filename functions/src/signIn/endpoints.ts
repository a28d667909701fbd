import type { Deployment } from '../context';
import { callable } from '../http/callable';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export const signInEndpoints = ({ context, options }: Deployment) => ({
  requestCode: callable(options, ({ data }) => requestCode(context(), data)),
  verifyCode: callable(options, ({ data }) => verifyCode(context(), data)),
});
