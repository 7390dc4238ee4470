import { createContext } from 'react';

/** The text colour of the enclosing screen header; null outside a header. */
export const HeaderColorContext = createContext<string | null>(null);
