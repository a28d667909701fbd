import { z } from 'zod/v3';

import { displayNameField } from '../social/people';
import { paths } from '../store/paths';
import { defineAction } from './defineAction';

export const rename = defineAction({
  schema: z.object({ displayName: displayNameField }),
  quota: [100, 'changes of name'],
  subject: (_, memberId) => paths.profiles.doc(memberId),
  apply: (docs, { displayName }, { member }) => docs.update(paths.profiles.doc(member.id), { displayName }),
});
