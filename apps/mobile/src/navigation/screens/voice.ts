import { VoiceScreen } from '@/screens/voice/VoiceScreen';
import type { Screens } from '../registration';

export const voice: Screens = { Voice: { component: VoiceScreen } };
