import type { Membership } from '@crewlark/core';
import { createContext, use } from 'react';

type Viewer = Pick<Membership, 'role' | 'displayName' | 'workspaceName'>;

export const ViewerContext = createContext<Viewer>({
  role: 'employee',
  displayName: '',
  workspaceName: '',
});

export const useViewer = (): Viewer => use(ViewerContext);
