import * as z from 'zod';

// Zod would compile parsers from text, which the web build's security policy forbids.
z.config({ jitless: true });
