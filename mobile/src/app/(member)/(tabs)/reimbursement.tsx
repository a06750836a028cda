import { whenOpened } from '@/components/app/whenOpened';
import { RequestHub } from '@/components/requests/hub/RequestHub';

export default whenOpened(() => <RequestHub />);
