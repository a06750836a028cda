import { z } from 'zod';

// The content policy forbids eval, which zod otherwise tries as each schema is made.
z.config({ jitless: true });
