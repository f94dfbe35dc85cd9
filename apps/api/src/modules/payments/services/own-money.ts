import type { Caller } from '../../../common/http/caller.ts';

/** The one driver whose money the caller may see; the office sees everyone's. */
export const onlyDriverFor = ({ role, userId }: Caller) => (role === 'driver' ? userId : undefined);
