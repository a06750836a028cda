import type { Context } from '../context';
import { memberRoom, STAFF_ROOM } from '../../platform/hub';

export const announceRequests = ({ hub }: Context, readers: string[]) =>
  hub.announce([...readers.map(memberRoom), STAFF_ROOM], ['requests', 'notifications']);
