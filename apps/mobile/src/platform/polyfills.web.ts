import { z } from 'zod';

// The content policy forbids eval, and reports even zod's caught attempt at it. A schema reads
// this setting as it is made, so an entry point imports this file before any other.
z.config({ jitless: true });
