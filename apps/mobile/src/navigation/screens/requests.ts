import { ClientScreen } from '@/screens/requests/ClientScreen';
import { RequestScreen } from '@/screens/requests/detail/RequestScreen';
import { RequestFormScreen } from '@/screens/requests/form/RequestFormScreen';
import { RequestsScreen } from '@/screens/requests/RequestsScreen';
import { useAll } from '@/store';
import type { Screens } from '../registration';

const useNewCount = (): number =>
  useAll('clientRequest').filter(({ status }) => status === 'new').length;

export const requests: Screens = {
  Requests: { component: RequestsScreen, needs: 'request.manage', useCount: useNewCount },
  Request: { component: RequestScreen },
  RequestForm: { component: RequestFormScreen, needs: 'request.manage' },
  Client: { component: ClientScreen, needs: 'request.manage' },
};
