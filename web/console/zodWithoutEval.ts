// zod would compile its schemas with eval, which the console's content security policy forbids.
import { z } from 'zod';

z.config({ jitless: true });
