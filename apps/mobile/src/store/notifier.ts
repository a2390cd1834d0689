import { createContext } from 'react';
import type { Notifier } from '@/services/notifier';

/** The notifier that the entry point handed in, if it did. */
export const NotifierContext = createContext<Notifier | undefined>(undefined);
